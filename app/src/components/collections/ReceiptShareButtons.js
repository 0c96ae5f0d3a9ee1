import { markReceiptShared } from '../../db/receiptActions';
import useCompany from '../../hooks/useCompany';
import useFormatter from '../../hooks/useFormatter';
import useGuardedAction from '../../hooks/useGuardedAction';
import useServices from '../../hooks/useServices';
import useSession from '../../hooks/useSession';
import Button from '../Button';
import Row from '../Row';
import { buildReceiptDocument } from './receiptDocuments';

export default function ReceiptShareButtons({ receipt }) {
  const { database } = useSession();
  const { documentPrinter } = useServices();
  const company = useCompany();
  const formatter = useFormatter();

  const [issueCopy] = useGuardedAction(
    async (outputDocument) => {
      // Marked first: the phone does not report whether the copy left the share sheet.
      await markReceiptShared(database, { receiptId: receipt.id });
      await outputDocument(buildReceiptDocument({ receipt, companyName: company.name, formatter }));
    },
    { errorMessage: 'The PDF could not be made. The receipt itself is saved.' },
  );

  return (
    <Row>
      <Button
        flex={2}
        title="Print"
        icon="print-outline"
        variant="secondary"
        onPress={() => issueCopy(documentPrinter.printDocument)}
      />
      <Button
        flex={3}
        title="Share PDF"
        icon="share-outline"
        onPress={() => issueCopy(documentPrinter.shareDocument)}
      />
    </Row>
  );
}
