import { StyleSheet, View } from 'react-native';

import { Radius } from '../constants/theme';
import useColors from '../hooks/useColors';
import AppText from './AppText';
import Icon from './Icon';

/** A tinted square or circle with an icon or a short text, such as a stop number or initials. */
export default function IconTile({ icon, text, tone = 'primary', size = 36, isRound, isFilled }) {
  const colors = useColors();
  const foreground = isFilled ? 'onFill' : tone;
  const appearance = {
    width: size,
    height: size,
    borderRadius: isRound ? Radius.pill : Radius.control,
    backgroundColor: colors[`${tone}${isFilled ? 'Fill' : 'Tint'}`],
  };

  return (
    <View style={[styles.tile, appearance]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size / 2)} color={foreground} />
      ) : (
        <AppText variant="subheading" color={foreground} maxFontSizeMultiplier={1.1}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
