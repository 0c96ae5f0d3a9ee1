import { StyleSheet } from 'react-native';

import { Spacing } from '../constants/theme';
import AppText from './AppText';
import Row from './Row';

/** A heading between the cards of a list, with an optional `detail` at its end. */
export default function SectionHeading({ title, detail, color = 'textSecondary' }) {
  return (
    <Row justify="space-between" style={styles.row}>
      <AppText role="heading" variant="label" color={color} style={styles.title}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="label" color={color}>
          {detail}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: Spacing.xs, paddingTop: Spacing.sm },
  title: { flexShrink: 1 },
});
