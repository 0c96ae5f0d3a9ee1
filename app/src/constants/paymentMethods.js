export const PAYMENT_METHODS = {
  cash: { name: 'Cash', icon: 'cash-outline' },
  card: { name: 'Card', icon: 'card-outline' },
  cheque: { name: 'Cheque', icon: 'document-text-outline' },
  transfer: { name: 'Transfer', icon: 'swap-horizontal' },
};
