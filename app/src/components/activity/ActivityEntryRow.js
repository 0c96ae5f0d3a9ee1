import { StyleSheet } from 'react-native';

import { Spacing } from '../../constants/theme';
import useFigureFormatter from '../../hooks/useFigureFormatter';
import useFormatter from '../../hooks/useFormatter';
import useToday from '../../hooks/useToday';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Column from '../Column';
import Divider from '../Divider';
import IconTile from '../IconTile';
import Row from '../Row';
import StatusBadge from '../StatusBadge';
import { RECORD_PRESENTATION } from '../sync/recordPresentation';
import Touchable from '../Touchable';

/** An order, receipt, remark or visit. It leaves out what its group's heading says. */
export default function ActivityEntryRow({ entry, grouping, sellerName, onPress }) {
  const { formatMoney, formatRelativeDate, formatTime } = useFormatter();
  const { formatUnits } = useFigureFormatter();
  const today = useToday();
  const { name, icon, tone } = RECORD_PRESENTATION[entry.kind];
  const isByCustomer = grouping === 'customer';
  const kindName = entry.kind === 'visit' ? 'No sale' : name;

  return (
    <>
      <Divider />
      <Touchable onPress={() => onPress()} style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <Column flex style={styles.text}>
          <Row>
            <AppText variant="label" numberOfLines={1} style={styles.fill}>
              {isByCustomer ? kindName : entry.customerName}
            </AppText>
            {entry.amount !== null && (
              <AppText
                isNumeric
                variant="label"
                color={entry.isEffective ? 'text' : 'textMuted'}
                style={!entry.isEffective && styles.uncounted}
              >
                {formatMoney(entry.amount)}
              </AppText>
            )}
          </Row>
          <Row>
            <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.fill}>
              {joinDetails(
                !isByCustomer && kindName,
                grouping === 'date'
                  ? formatTime(entry.createdAt)
                  : formatRelativeDate(entry.date, today),
                grouping === 'item' && formatUnits(entry.qty),
                sellerName,
                entry.text,
              )}
            </AppText>
            <StatusBadge status={entry.status} resolution={entry.resolution} />
          </Row>
        </Column>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md, paddingVertical: Spacing.sm },
  text: { gap: 2 },
  fill: { flex: 1 },
  uncounted: { textDecorationLine: 'line-through' },
});
