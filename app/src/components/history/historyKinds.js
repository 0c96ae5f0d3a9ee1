/** The kinds of history. Those with `outName` and `backName` are shown as movements of units. */
export const HISTORY_KINDS = {
  sale: {
    title: 'Sales',
    icon: 'time-outline',
    emptyMessage: 'Sales appear here once the office has invoiced them.',
  },
  storage: {
    title: 'Storage',
    icon: 'file-tray-stacked-outline',
    emptyMessage: 'Goods left on deposit with a customer appear here.',
    totalName: 'Net change in storage',
    outName: 'Left',
    backName: 'Taken back',
  },
  packaging: {
    title: 'Packaging',
    icon: 'cube-outline',
    emptyMessage: 'Returnable kegs and crates appear here as they go out and come back.',
    totalName: 'Net packaging out',
    outName: 'Out',
    backName: 'Back',
  },
};
