import { StyleSheet } from 'react-native';

import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { Spacing } from '../../constants/theme';
import useFormatter from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import DetailRow from '../DetailRow';
import IconTile from '../IconTile';
import RejectionBanner from '../RejectionBanner';
import StatusBadge from '../StatusBadge';

const STATUS_EXPLANATIONS = {
  Pending: 'Saved on this phone. It goes to the office with your next sync.',
  Sending: 'On its way to the office. Sync again to confirm that it arrived.',
  Sent: 'The office has it and will book it shortly.',
  Accepted: 'Booked by the office.',
  Rejected: 'The debts are open again. Send it again, or hand the money to the office.',
};

export default function ReceiptDetails({ receipt }) {
  const { formatDate, formatMoney, formatTime } = useFormatter();
  const { status, resolution, isEffective } = receipt;
  const explanation = resolution
    ? receipt.resolutionNote || 'This receipt pays no debt.'
    : STATUS_EXPLANATIONS[status];

  return (
    <>
      {status === 'Rejected' && !resolution && <RejectionBanner record={receipt} />}
      <Card style={styles.summary}>
        <IconTile
          icon={isEffective ? 'checkmark' : 'close'}
          tone={isEffective ? 'success' : 'neutral'}
          size={56}
          isRound
        />
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(receipt.total)}
        </AppText>
        <StatusBadge status={status} resolution={resolution} />
        <AppText variant="detail" color="textSecondary" align="center">
          {explanation}
        </AppText>
      </Card>
      <Card title={isEffective ? 'Applied to' : 'Was meant for'}>
        {receipt.allocations.map(({ debtId, invoiceNo, amount }) => (
          <DetailRow key={debtId} name={invoiceNo} value={formatMoney(amount)} />
        ))}
      </Card>
      <Card title="Paid by">
        {receipt.payments.map(({ method, reference, amount }, index) => (
          <DetailRow
            key={index}
            name={joinDetails(PAYMENT_METHODS[method].name, reference)}
            value={formatMoney(amount)}
          />
        ))}
      </Card>
      <Card>
        <DetailRow
          name="Date"
          value={`${formatDate(receipt.date, 'medium')}, ${formatTime(receipt.createdAt)}`}
        />
        <DetailRow name="Seller" value={receipt.sellerName ?? receipt.sellerCode} />
        {Boolean(receipt.erpNumber) && <DetailRow name="ERP number" value={receipt.erpNumber} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: Spacing.xl },
});
