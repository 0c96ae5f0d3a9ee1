import { calculateAveragePrice, calculateDiscount } from '../domain/reportFigures';
import useFormatter from './useFormatter';
import useReportFilters from './useReportFilters';

const NO_VALUE = '–';

/** Returns the chosen amount options, and formatters of a report row that follow them. */
export default function useFigureFormatter() {
  const options = useReportFilters((state) => state.amountOptions);
  const { formatMoney, formatNumber, formatPercent } = useFormatter();
  const formatUnits = (qty) => `${formatNumber(qty)} ${Math.abs(qty) === 1 ? 'unit' : 'units'}`;
  const discountFormatters = { amount: formatMoney, pct: formatPercent, units: formatUnits };

  return {
    ...options,
    formatUnits,
    formatDiscount(row) {
      const discount = calculateDiscount(row, options.discountFormat);
      return discount === null ? NO_VALUE : discountFormatters[options.discountFormat](discount);
    },
    formatAveragePrice(row) {
      const price = calculateAveragePrice(row);
      return price === null ? NO_VALUE : formatMoney(price);
    },
  };
}
