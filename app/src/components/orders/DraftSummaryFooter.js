import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { calculateOrderTotals } from '../../domain/orderValidation';
import { formatCount } from '../../utils/text';
import TotalsFooter from './TotalsFooter';

/** The running total of the open order, and the way back to its editor. */
export default function DraftSummaryFooter({ draftStore }) {
  const navigation = useNavigation();
  const lines = useStore(draftStore, (draft) => draft.lines);
  return (
    <TotalsFooter
      totals={calculateOrderTotals(lines)}
      caption={`${formatCount(lines.length, 'line')} · With tax`}
      title="Done"
      onPress={() => navigation.popTo('OrderEditor', undefined, { merge: true })}
    />
  );
}
