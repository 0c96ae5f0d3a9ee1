import { StyleSheet } from 'react-native';

import AppText from '../AppText';
import Column from '../Column';
import Row from '../Row';

/** The main figure of a summary card. `children` sit beside it, or under it when it is wide. */
export default function SummaryHeadline({ name, value, children }) {
  return (
    <Row wrap align="flex-start" justify="space-between" gap="xs">
      <Column accessible aria-label={`${name}: ${value}`} style={styles.figure}>
        <AppText variant="detail" color="textSecondary">
          {name}
        </AppText>
        <AppText variant="title">{value}</AppText>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
});
