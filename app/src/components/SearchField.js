import { StyleSheet, TextInput, View } from 'react-native';

import { FontFamily, MAX_FONT_SCALE, Radius, Size, Spacing } from '../constants/theme';
import useColors from '../hooks/useColors';
import useImmediateText from '../hooks/useImmediateText';
import Icon from './Icon';
import IconButton from './IconButton';

const MAX_QUERY_LENGTH = 100;

/** Fills the free width of its row. */
export default function SearchField({ label, value, onChangeText, ...inputProps }) {
  const colors = useColors();
  const textProps = useImmediateText({ value, onChangeText });
  return (
    <View style={[styles.box, { backgroundColor: colors.field }]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        {...textProps}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: Spacing.md,
    borderRadius: Radius.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: Size.touchTarget,
    paddingVertical: 0,
    paddingLeft: Spacing.sm,
    paddingRight: 0,
    fontFamily: FontFamily.regular,
    fontSize: 16,
  },
});
