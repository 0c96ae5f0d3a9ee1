import { createStore } from 'zustand/vanilla';

/** The choices that hold across the report screens until the session ends. */
export function createReportFilterStore() {
  return createStore((set) => ({
    sellerCode: null,
    amountOptions: { includesTax: false, showsAveragePrice: false, discountFormat: 'amount' },

    setSellerCode: (sellerCode) => set({ sellerCode }),
    updateAmountOptions: (changes) =>
      set(({ amountOptions }) => ({ amountOptions: { ...amountOptions, ...changes } })),
  }));
}
