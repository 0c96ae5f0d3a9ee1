import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import Row from '../Row';
import LineAmount from './LineAmount';
import LineErrors from './LineErrors';
import QuantityStepper from './QuantityStepper';
import UnitButton from './UnitButton';

/** Quantity, unit and amount of a draft line. `onFocus` and `onBlur` follow the typed quantity. */
export default function LineControls({ line, lineActions, onFocus, onBlur }) {
  return (
    <>
      <Row wrap gap="none" style={styles.row}>
        <QuantityStepper line={line} lineActions={lineActions} onFocus={onFocus} onBlur={onBlur} />
        <UnitButton line={line} lineActions={lineActions} />
        <LineAmount line={line} style={styles.amount} />
      </Row>
      <LineErrors line={line} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 6, rowGap: Spacing.xs },
  amount: { flexGrow: 1 },
});
