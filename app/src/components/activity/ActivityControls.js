import { StyleSheet } from 'react-native';

import { Spacing } from '../../constants/theme';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import Row from '../Row';
import SegmentedControl from '../SegmentedControl';

const GROUPING_OPTIONS = [
  { value: 'date', title: 'Date' },
  { value: 'customer', title: 'Customer' },
  { value: 'item', title: 'Item' },
  { value: 'group', title: 'Group' },
];
const DETAIL_LEVELS = [
  { value: 1, title: '1', description: 'Totals only' },
  { value: 2, title: '2', description: 'Every entry' },
  { value: 3, title: '3', description: 'Entries and lines' },
];

export default function ActivityControls({ grouping, detailLevel, onChange }) {
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Group activity"
        options={GROUPING_OPTIONS}
        value={grouping}
        onChange={(value) => onChange({ grouping: value })}
      />
      <Row>
        <Column flex style={styles.levelName}>
          <AppText variant="label">Detail level</AppText>
          <AppText variant="caption" color="textSecondary">
            {DETAIL_LEVELS[detailLevel - 1].description}
          </AppText>
        </Column>
        <SegmentedControl
          label="Detail level"
          options={DETAIL_LEVELS}
          value={detailLevel}
          onChange={(value) => onChange({ detailLevel: value })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: Spacing.md, paddingVertical: Spacing.md },
  levelName: { paddingLeft: Spacing.xs },
});
