import useFormatter from './useFormatter';

/** Returns `formatRange({ from, to })`, which names a year once: "12 Jul – 11 Oct 2026". */
export default function useRangeFormatter() {
  const { formatDate } = useFormatter();
  // Non-breaking spaces make a range wrap between its dates.
  const formatEnd = (date, style) => formatDate(date, style).replaceAll(' ', '\u00A0');
  return ({ from, to }) => {
    if (from === to) return formatDate(from, 'medium');
    const fromStyle = from.slice(0, 4) === to.slice(0, 4) ? 'short' : 'medium';
    return `${formatEnd(from, fromStyle)}\u00A0– ${formatEnd(to, 'medium')}`;
  };
}
