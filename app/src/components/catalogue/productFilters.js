export const TOGGLE_FILTERS = [
  { key: 'isPromoted', title: 'Promotion only' },
  { key: 'isClearance', title: 'Clearance only' },
  { key: 'isInStock', title: 'In stock only' },
  { key: 'isBoughtBefore', title: 'Bought before', needsCustomer: true },
];

/** A group belongs to the family that was selected with it, so a new family clears the group. */
export const buildFamilyFilter = (familyId) => ({ familyId, groupId: null });
