import { StyleSheet } from 'react-native';

import { Spacing } from '../constants/theme';
import AppText from './AppText';
import Row from './Row';

/** A name and its value. A missing value shows a dash. */
export default function DetailRow({ name, value, color, isTotal, style }) {
  return (
    <Row align="flex-start" gap="lg" style={[styles.row, style]}>
      <AppText
        variant={isTotal ? 'subheading' : 'detail'}
        color={isTotal ? 'text' : 'textSecondary'}
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText
        selectable
        variant={isTotal ? 'subheading' : 'value'}
        color={value ? color : 'textMuted'}
        align="right"
        style={styles.value}
      >
        {value || '–'}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: Spacing.xs / 2 },
  name: { flexShrink: 0, maxWidth: '55%' },
  value: { flex: 1, minWidth: 0 },
});
