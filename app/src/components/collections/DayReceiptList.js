import { summarizeReceipts, summarizeReceiptsBySeller } from '../../domain/receipts';
import useFormatter from '../../hooks/useFormatter';
import useSession from '../../hooks/useSession';
import { formatCount } from '../../utils/text';
import List from '../List';
import SectionHeading from '../SectionHeading';
import MethodTotalsCard from './MethodTotalsCard';
import ReceiptCard from './ReceiptCard';

function buildSection(id, heading, receipts) {
  if (receipts.length === 0) return [];
  return [
    { id, type: 'heading', heading },
    ...receipts.map((receipt) => ({ id: receipt.id, type: 'receipt', receipt })),
  ];
}

function renderItem({ item }) {
  if (item.type === 'totals') return <MethodTotalsCard title={item.title} summary={item.summary} />;
  if (item.type === 'heading') return <SectionHeading {...item.heading} />;
  return <ReceiptCard receipt={item.receipt} title={item.receipt.customerName} />;
}

/** One day's receipts, seller by seller, each under the totals by payment method. */
export default function DayReceiptList({ receipts, empty }) {
  const { isManager } = useSession();
  const { formatMoney } = useFormatter();
  const sellerSummaries = summarizeReceiptsBySeller(receipts);

  const items = sellerSummaries.flatMap((summary) => {
    const { sellerCode, sellerName, effectiveReceipts, ineffectiveReceipts } = summary;
    const ineffectiveHeading = {
      title: 'Rejected or voided, not in the total',
      detail: formatMoney(summary.ineffectiveTotal),
      color: 'danger',
    };
    return [
      {
        id: `totals ${sellerCode}`,
        type: 'totals',
        title: isManager ? sellerName : 'Collected',
        summary,
      },
      ...buildSection(
        `effective ${sellerCode}`,
        { title: formatCount(effectiveReceipts.length, 'receipt') },
        effectiveReceipts,
      ),
      ...buildSection(`ineffective ${sellerCode}`, ineffectiveHeading, ineffectiveReceipts),
    ];
  });
  const header = sellerSummaries.length > 1 && (
    <MethodTotalsCard title="All sellers" summary={summarizeReceipts(receipts)} />
  );

  return (
    <List
      data={items}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      header={header}
      empty={empty}
      isRefreshable
    />
  );
}
