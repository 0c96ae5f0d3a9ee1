import Big from 'big.js';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import Card from '../Card';
import DetailRow from '../DetailRow';
import { formatTaxRate } from '../orders/orderLabels';

/** The rates, tax, packaging and logistics of a `getProductDetails` result. */
export default function ProductDetailCards({ product }) {
  const formatter = useFormatter();
  const { formatPrice, formatNumber } = formatter;
  const { unitsPerPack, weightKg } = product;
  const isPacked = unitsPerPack > 1;
  const customerRate = product.rates.find((rate) => rate.isCustomerRate);
  const formatWeight = (unitCount) =>
    weightKg && `${formatNumber(Big(weightKg).times(unitCount))} kg`;

  return (
    <>
      <Card title="Rates and tax">
        <DetailRow name="List price" value={formatPrice(product.listPrice)} />
        {product.rates.map(({ id, name, price, isCustomerRate }) => (
          <DetailRow
            key={id}
            name={name}
            value={formatPrice(price)}
            color={isCustomerRate ? 'primary' : undefined}
          />
        ))}
        <DetailRow name="Tax" value={formatTaxRate(product.taxRate, formatter)} />
        {product.customerName && (
          <AppText variant="caption" color="primary">
            {`${product.customerName} pays the ${customerRate ? `${customerRate.name} rate` : 'list price'}.`}
          </AppText>
        )}
      </Card>
      <Card title="Packaging">
        <DetailRow name="Format" value={product.packaging} />
        <DetailRow name="Units per pack" value={formatNumber(unitsPerPack)} />
        {isPacked && (
          <DetailRow
            name="Pack price"
            value={formatPrice(Big(product.price).times(unitsPerPack))}
          />
        )}
      </Card>
      <Card title="Logistics">
        <DetailRow name="Barcode" value={product.barcode} />
        <DetailRow name="Unit weight" value={formatWeight(1)} />
        {isPacked && <DetailRow name="Pack weight" value={formatWeight(unitsPerPack)} />}
        <DetailRow name="Storage" value={product.storageCondition} />
      </Card>
    </>
  );
}
