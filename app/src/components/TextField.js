import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Limits } from '../constants/limits';
import { MAX_FONT_SCALE, Radius, Size, Spacing, Typography } from '../constants/theme';
import useColors from '../hooks/useColors';
import useImmediateText from '../hooks/useImmediateText';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';

/** A labelled input with its error beneath it. `leading` and `accessory` sit inside the box. */
export default function TextField({
  label,
  isLabelHidden,
  error,
  icon,
  leading,
  accessory,
  variant = 'body',
  multiline,
  value,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const textProps = useImmediateText({ value, onChangeText });
  const restingBorder = isFocused ? colors.primary : colors.borderStrong;
  // A line height shifts single-line text off centre on iOS.
  const { fontFamily, fontSize } = Typography[variant];

  return (
    <Column style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : restingBorder },
        ]}
      >
        {icon ? <Icon name={icon} color="textSecondary" /> : leading}
        <TextInput
          aria-label={label}
          maxLength={Limits.textLength}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline={multiline}
          placeholderTextColor={colors.textMuted}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            multiline && styles.multiline,
            { fontFamily, fontSize, color: colors.text },
          ]}
          {...textProps}
          {...inputProps}
        />
        {accessory}
      </View>
      {Boolean(error) && (
        <AppText role="alert" variant="detail" color="danger">
          {error}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: Radius.control,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0, minHeight: Size.button - 2, padding: 0 },
  multiline: {
    minHeight: 104,
    maxHeight: 220,
    paddingVertical: Spacing.md,
    textAlignVertical: 'top',
  },
});
