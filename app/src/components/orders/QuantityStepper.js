import Big from 'big.js';
import { StyleSheet, TextInput, View } from 'react-native';
import { FontFamily, Radius, Size } from '../../constants/theme';
import { evaluateLine } from '../../domain/orderValidation';
import useColors from '../../hooks/useColors';
import useLineField from '../../hooks/useLineField';
import IconButton from '../IconButton';

const CHARACTER_WIDTH = 12;

/** A line's quantity, stepped or typed. At 1 or less, the minus button removes the line. */
export default function QuantityStepper({ line, lineActions, onFocus, onBlur, style }) {
  const colors = useColors();
  const inputProps = useLineField({ line, field: 'qty', lineActions, onBlur });
  const { id, productName } = line;
  const borderColor = evaluateLine(line).errors.qty ? colors.danger : colors.border;
  const width = Math.max(Size.touchTarget, inputProps.value.length * CHARACTER_WIDTH);

  return (
    <View style={[styles.box, { backgroundColor: colors.surface, borderColor }, style]}>
      {Big(line.qty).gt(1) ? (
        <IconButton
          icon="remove"
          size={20}
          label={`Less ${productName}`}
          onPress={() => lineActions.stepQuantity(id, -1)}
        />
      ) : (
        <IconButton
          icon="trash-outline"
          size={18}
          label={`Remove ${productName}`}
          onPress={() => lineActions.removeLine(line)}
        />
      )}
      <TextInput
        aria-label={`Quantity of ${productName}`}
        {...inputProps}
        onFocus={onFocus}
        enterKeyHint="done"
        maxFontSizeMultiplier={1.3}
        style={[styles.input, { width, color: colors.text }]}
      />
      <IconButton
        icon="add"
        size={20}
        label={`More ${productName}`}
        onPress={() => lineActions.stepQuantity(id, 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    // Without a fixed height, Yoga lets the growing input stretch the box across its parent row.
    height: Size.touchTarget + 2,
    maxWidth: '100%',
    borderRadius: Radius.control,
    borderWidth: 1,
  },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: Size.touchTarget,
    padding: 0,
    fontFamily: FontFamily.bold,
    fontSize: 16,
    textAlign: 'center',
  },
});
