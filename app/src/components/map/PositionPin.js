import { StyleSheet, View } from 'react-native';

import { LightColors, Radius } from '../../constants/theme';

export default function PositionPin() {
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 10, borderRadius: Radius.pill, backgroundColor: `${LightColors.position}33` },
  dot: {
    width: 18,
    height: 18,
    borderRadius: Radius.pill,
    borderWidth: 3,
    borderColor: LightColors.onFill,
    backgroundColor: LightColors.position,
  },
});
