import { saveReceipt } from '../db/receiptActions';
import { describePaymentAmounts, getReceiptNumber } from '../domain/receipts';
import { getRecordCustomer } from '../domain/recordCustomer';
import useFormatter from './useFormatter';
import useRecordFactory from './useRecordFactory';
import useSession from './useSession';

const RESOLUTION_PHRASES = {
  voided: 'was voided',
  handedToOffice: 'was rejected and handed to the office',
};

/** Saves receipts, with a remark for the ERP as the audit trail of a change or a resolution. */
export default function useReceiptWriter() {
  const { database } = useSession();
  const { formatMoney } = useFormatter();
  const createRecord = useRecordFactory();
  const describeMoney = (receipt) =>
    `${formatMoney(receipt.total)} (${describePaymentAmounts(receipt, { formatMoney })})`;

  function createRemark(receipt, event) {
    const text = `Receipt ${getReceiptNumber(receipt)} for ${describeMoney(receipt)} ${event}`;
    const remark = createRecord(getRecordCustomer(receipt), { text, deleted: false });
    return { ...remark, updatedAt: remark.createdAt };
  }

  return {
    createReceipt(customer, fields) {
      const receipt = createRecord(customer, { ...fields, resolution: null, resolutionNote: '' });
      return saveReceipt(database, { receipt });
    },

    updateReceipt(previous, fields) {
      const receipt = { ...previous, ...fields };
      const needsRemark =
        previous.needsAuditTrail && describeMoney(receipt) !== describeMoney(previous);
      const remark =
        needsRemark && createRemark(previous, `was changed to ${describeMoney(receipt)}.`);
      return saveReceipt(database, { receipt, remark });
    },

    resolveReceipt(previous, { resolution, resolutionNote }) {
      const event = `${RESOLUTION_PHRASES[resolution]}. ${resolutionNote}`.trim();
      const receipt = { ...previous, resolution, resolutionNote };
      return saveReceipt(database, { receipt, remark: createRemark(previous, event) });
    },
  };
}
