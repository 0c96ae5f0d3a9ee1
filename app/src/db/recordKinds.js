function defineKind(name, { locksWhenSent, pendingStatus = 'Pending' }) {
  return { name, table: `downloaded_${name}`, locksWhenSent, pendingStatus };
}

/**
 * The records that a seller creates. `name` is the key on the wire and the name of the view.
 * A kind that `locksWhenSent` is read-only from the start of its upload until it is Rejected.
 */
export const RECORD_KINDS = {
  order: defineKind('orders', { locksWhenSent: true, pendingStatus: 'Ready' }),
  receipt: defineKind('receipts', { locksWhenSent: true }),
  remark: defineKind('remarks', { locksWhenSent: false }),
  incident: defineKind('incidents', { locksWhenSent: true }),
  visit: defineKind('visits', { locksWhenSent: false }),
};
