import { StyleSheet, View } from 'react-native';

import { LightColors, Radius, Size } from '../../constants/theme';
import AppText from '../AppText';

/** Has the same colours in both schemes, since it sits on map tiles. */
export default function StopPin({ number, isSelected }) {
  return (
    <View style={styles.target}>
      <View style={[styles.pin, isSelected && styles.selected]}>
        <AppText
          variant="label"
          color={isSelected ? 'onFill' : 'primaryFill'}
          maxFontSizeMultiplier={1}
        >
          {number ?? '•'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: Size.touchTarget,
    height: Size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    borderWidth: 3,
    borderColor: LightColors.primaryFill,
    backgroundColor: LightColors.onFill,
  },
  selected: {
    width: 40,
    height: 40,
    borderColor: LightColors.onFill,
    backgroundColor: LightColors.primaryFill,
  },
});
