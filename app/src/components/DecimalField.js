import useSelectOnFocus from '../hooks/useSelectOnFocus';
import TextField from './TextField';

/** A TextField with the decimal keypad, whose value is replaced by the first keystroke. */
export default function DecimalField({ onChangeText, ...fieldProps }) {
  const selectionProps = useSelectOnFocus({ onChangeText });
  return <TextField inputMode="decimal" {...selectionProps} {...fieldProps} />;
}
