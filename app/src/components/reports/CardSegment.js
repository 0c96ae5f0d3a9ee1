import { StyleSheet, View } from 'react-native';

import { Radius, Spacing } from '../../constants/theme';
import useColors from '../../hooks/useColors';

/** A slice of a card whose rows are the items of a virtualized list. */
export default function CardSegment({ isFirst, isLast, children }) {
  const { surface, border } = useColors();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: surface, borderColor: border },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: Spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    paddingTop: Spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: Radius.card,
    borderTopRightRadius: Radius.card,
  },
  last: {
    marginBottom: Spacing.sm,
    paddingBottom: Spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: Radius.card,
    borderBottomRightRadius: Radius.card,
  },
});
