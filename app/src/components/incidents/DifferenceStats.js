import useFormatter from '../../hooks/useFormatter';
import { formatSigned } from '../reports/reportText';
import StatRow from '../StatRow';

const AMOUNT_DIFFERENCES = [
  { field: 'amountDiff', name: 'Amount' },
  { field: 'promoDiff', name: 'Promotion' },
  { field: 'discountDiff', name: 'Discount' },
];

export function getDifferenceColor(difference) {
  return ['danger', 'textMuted', 'text'][Math.sign(Number(difference)) + 1];
}

/** The amount, promotion and discount differences of an incident or of a total. */
export default function DifferenceStats({ differences }) {
  const { formatMoney } = useFormatter();
  const stats = AMOUNT_DIFFERENCES.map(({ field, name }) => ({
    name,
    value: formatSigned(differences[field], formatMoney),
    color: getDifferenceColor(differences[field]),
  }));
  return <StatRow stats={stats} />;
}
