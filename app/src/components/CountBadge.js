import { StyleSheet, View } from 'react-native';

import { Radius } from '../constants/theme';
import useColors from '../hooks/useColors';
import AppText from './AppText';

export default function CountBadge({ count }) {
  const colors = useColors();
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.primaryFill }]}>
      <AppText variant="captionStrong" color="onFill" align="center">
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, paddingHorizontal: 5, paddingVertical: 1, borderRadius: Radius.pill },
});
