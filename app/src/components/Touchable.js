import { Pressable, StyleSheet } from 'react-native';

import { Size } from '../constants/theme';

/** The base of every control: a labelled target of at least 44 points with pressed feedback. */
export default function Touchable({ label, role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: Size.touchTarget, minWidth: Size.touchTarget },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
