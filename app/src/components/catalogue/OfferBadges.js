import Badge from '../Badge';

/** The promotion label and the discounted-stock mark of a product or line. */
export default function OfferBadges({ promo, isClearance }) {
  return (
    <>
      {Boolean(promo) && (
        <Badge tone="promotion" icon="pricetag" text={promo} label={`Promotion ${promo}`} />
      )}
      {isClearance && <Badge tone="promotion" icon="trending-down" text="Clearance" />}
    </>
  );
}
