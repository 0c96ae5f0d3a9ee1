import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import useFormatter from '../../hooks/useFormatter';
import { formatCount } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import DividedList from '../DividedList';
import ListRow from '../ListRow';

/** What one `summary` of receipts adds up to, by payment method. */
export default function MethodTotalsCard({ title, summary }) {
  const { formatMoney } = useFormatter();
  const usedMethods = summary.methods.filter(({ paymentCount }) => paymentCount > 0);
  return (
    <Card gap="xs">
      <Column>
        <AppText variant="detail" color="textSecondary">
          {title}
        </AppText>
        <AppText variant="title">{formatMoney(summary.total)}</AppText>
      </Column>
      <DividedList>
        {usedMethods.map(({ method, paymentCount, amount }) => (
          <ListRow
            key={method}
            icon={PAYMENT_METHODS[method].icon}
            title={PAYMENT_METHODS[method].name}
            subtitle={formatCount(paymentCount, 'payment')}
            trailing={<AppText variant="bodyStrong">{formatMoney(amount)}</AppText>}
          />
        ))}
      </DividedList>
    </Card>
  );
}
