import { describeTax } from '../reports/reportText';

/** What the scoreboard can rank by. `isCost` amounts are not better when they rise. */
export const MEASURES = {
  sale: { title: 'Sales', isTaxed: true },
  statistical: { title: 'Statistical', isTaxed: true },
  promotion: { title: 'Promotions', isCost: true },
  discount: { title: 'Discounts', isCost: true },
};

export function describeMeasure(measure, includesTax) {
  const { title, isTaxed } = MEASURES[measure];
  return isTaxed ? describeTax(title, includesTax) : title;
}

/** Returns `{ tone, icon, sign, text, label }` for a result of calculateChange. */
export function presentChange({ direction, percentage }, { measure, formatPercentage }) {
  if (direction === 'new') return { tone: 'primary', sign: '', text: 'New', label: 'New' };
  if (direction === 'flat') {
    return {
      tone: 'neutral',
      sign: '',
      text: percentage === null ? '–' : '0%',
      label: 'No change',
    };
  }
  const isUp = direction === 'up';
  const trendTone = isUp ? 'success' : 'danger';
  const text = formatPercentage(percentage);
  return {
    tone: MEASURES[measure].isCost ? 'neutral' : trendTone,
    icon: isUp ? 'arrow-up' : 'arrow-down',
    sign: isUp ? '+' : '−',
    text,
    label: `${isUp ? 'Up' : 'Down'} ${text}`,
  };
}
