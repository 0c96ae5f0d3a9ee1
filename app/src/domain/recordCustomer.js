/** Returns the customer as `record` names it, which outlives a reassignment. */
export function getRecordCustomer({ customerId, customerCode, customerName }) {
  return { id: customerId, code: customerCode, name: customerName };
}
