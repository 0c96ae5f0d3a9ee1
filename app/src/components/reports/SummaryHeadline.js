import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import Column from '../Column';
import Row from '../Row';

/** The main figure of a summary card. `children` sit beside it, or above it when it is wide. */
export default function SummaryHeadline({ name, value, children }) {
  return (
    <Row align="flex-end" gap="xs" style={styles.row}>
      <Column accessible aria-label={`${name}: ${value}`} style={styles.figure}>
        <AppText variant="detail" color="textSecondary">
          {name}
        </AppText>
        <AppText variant="title">{value}</AppText>
      </Column>
      {children && <View style={styles.control}>{children}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap-reverse' },
  // The figure takes all free width on a shared line; alone on its line, the control does.
  figure: { flexGrow: 1000, flexShrink: 1 },
  control: { flexGrow: 1, marginBottom: 4 },
});
