import Big from 'big.js';
import { useState } from 'react';
import useFormatter from './useFormatter';

const MAX_TEXT_LENGTH = 20;

function formatFieldValue(line, field, formatDecimalInput) {
  if (field === 'discountValue' && Big(line.discountValue).eq(0)) return '';
  return formatDecimalInput(line[field], field === 'price' ? 2 : 0);
}

/** Returns the TextInput props of a draft line's qty, price or discountValue. */
export default function useLineField({ line, field, lineActions, onBlur }) {
  const { formatDecimalInput } = useFormatter();
  const [isTyping, setIsTyping] = useState(false);

  return {
    value: line.typedText?.[field] ?? formatFieldValue(line, field, formatDecimalInput),
    inputMode: 'decimal',
    maxLength: MAX_TEXT_LENGTH,
    // Android also selects on the next layout of a focused input, which would drop typed digits.
    selectTextOnFocus: !isTyping,
    onChangeText(text) {
      setIsTyping(true);
      lineActions.typeField(line.id, field, text);
    },
    onBlur() {
      setIsTyping(false);
      onBlur?.();
    },
  };
}
