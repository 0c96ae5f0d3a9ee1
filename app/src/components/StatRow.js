import { StyleSheet } from 'react-native';

import { Spacing } from '../constants/theme';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';

/** Figures side by side, each `{ name, value, color? }`. They wrap rather than clip. */
export default function StatRow({ stats }) {
  return (
    <Row wrap align="flex-start" style={styles.row}>
      {stats.map(({ name, value, color }) => (
        <Column key={name} accessible aria-label={`${name}: ${value}`} style={styles.stat}>
          <AppText variant="subheading" color={color}>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {name}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: Spacing.lg },
  stat: { flexGrow: 1 },
});
