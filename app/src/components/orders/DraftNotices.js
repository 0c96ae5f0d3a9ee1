import Banner from '../Banner';

/** What the seller must know about the draft before saving it. */
export default function DraftNotices({ savedOrder, hasCustomer, hasWriteError }) {
  const isLocked = savedOrder?.isEditable === false;
  return (
    <>
      {hasWriteError && (
        <Banner
          tone="danger"
          message="Your last change could not be stored. Free some space on this phone, then save the order."
        />
      )}
      {isLocked && (
        <Banner
          tone="danger"
          message="This order has been sent, so changes here cannot be saved. Ask the office to correct it."
        />
      )}
      {savedOrder?.status === 'Rejected' && !isLocked && (
        <Banner tone="danger" message={`Rejected: ${savedOrder.rejectionReason}`} />
      )}
      {!hasCustomer && (
        <Banner message="This customer is no longer on your list. You can still save this order." />
      )}
    </>
  );
}
