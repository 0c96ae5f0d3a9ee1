/** ListRow props of the collection reports, with the `screen` that each opens. */
export const MONEY_LINKS = [
  {
    screen: 'DaySummary',
    icon: 'wallet',
    tone: 'success',
    title: 'Day summary',
    subtitle: 'Money collected, by method',
  },
  {
    screen: 'Outstanding',
    icon: 'document-text',
    tone: 'warning',
    title: 'Outstanding',
    subtitle: 'What each customer owes',
  },
];
