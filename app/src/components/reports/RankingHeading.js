import { StyleSheet } from 'react-native';

import { Spacing } from '../../constants/theme';
import { formatCount } from '../../utils/text';
import AppText from '../AppText';
import Column from '../Column';
import Row from '../Row';

const DIMENSION_NOUNS = { customer: 'customer', item: 'item', group: 'group', date: 'day' };

/** The top of a report's card: its grouping control as `children`, the row count and the `total`. */
export default function RankingHeading({ dimension, rowCount, total, children }) {
  return (
    <Column gap="sm" style={styles.heading}>
      {children}
      <Row wrap justify="space-between">
        <AppText variant="caption" color="textSecondary">
          {formatCount(rowCount, DIMENSION_NOUNS[dimension])}
        </AppText>
        <AppText variant="captionStrong" color="textSecondary">
          Total {total}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: Spacing.md - 2, paddingBottom: Spacing.xs },
});
