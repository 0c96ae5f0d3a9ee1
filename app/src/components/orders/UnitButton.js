import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Radius } from '../../constants/theme';
import { changeLineUnit } from '../../domain/orderLines';
import useColors from '../../hooks/useColors';
import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import Icon from '../Icon';
import OptionSheet from '../OptionSheet';
import Touchable from '../Touchable';
import { formatUnitName, formatUnitPrice } from './orderLabels';

/** Chooses between units and packs. Renders nothing for a product that is not packed. */
export default function UnitButton({ line, lineActions }) {
  const colors = useColors();
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (line.unitsPerPack <= 1) return null;

  function buildOption(unit) {
    const changedLine = changeLineUnit(line, unit);
    return {
      value: unit,
      title: formatUnitName(changedLine),
      subtitle: formatUnitPrice(changedLine, formatter),
    };
  }

  return (
    <>
      <Touchable
        label={`Unit of ${line.productName}: ${formatUnitName(line)}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, { backgroundColor: colors.field }]}
      >
        <AppText variant="label" color="textSecondary">
          {formatUnitName(line)}
        </AppText>
        <Icon name="chevron-down" size={14} color="textSecondary" />
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          title="Sell by"
          subtitle={line.productName}
          options={['unit', 'pack'].map(buildOption)}
          value={line.unit}
          onChange={(unit) => lineActions.changeUnit(line.id, unit)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 10,
    paddingRight: 6,
    borderRadius: Radius.control,
  },
});
