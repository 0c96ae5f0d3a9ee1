import Big from 'big.js';
import useFormatter from './useFormatter';
import useSelectOnFocus from './useSelectOnFocus';

const MAX_TEXT_LENGTH = 20;

function formatFieldValue(line, field, formatDecimalInput) {
  if (field === 'discountValue' && Big(line.discountValue).eq(0)) return '';
  return formatDecimalInput(line[field], field === 'price' ? 2 : 0);
}

/** Returns the TextInput props of a draft line's qty, price or discountValue. */
export default function useLineField({ line, field, lineActions, onBlur }) {
  const { formatDecimalInput } = useFormatter();
  const onChangeText = (text) => lineActions.typeField(line.id, field, text);
  const selectionProps = useSelectOnFocus({ onChangeText, onBlur });

  return {
    value: line.typedText?.[field] ?? formatFieldValue(line, field, formatDecimalInput),
    inputMode: 'decimal',
    maxLength: MAX_TEXT_LENGTH,
    ...selectionProps,
  };
}
