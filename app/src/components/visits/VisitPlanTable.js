import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Radius, Spacing } from '../../constants/theme';
import { describeFrequency } from '../../domain/visitSchedule';
import useColors from '../../hooks/useColors';
import useFormatter from '../../hooks/useFormatter';
import { getWeekStart } from '../../utils/dates';
import AppText from '../AppText';
import Column from '../Column';
import List from '../List';
import Row from '../Row';
import Touchable from '../Touchable';
import VisitStateMark, { VISIT_STATES } from './VisitStateMark';

/** One slice of the card that the virtualized rows form together. */
function TableSlice({ style, children }) {
  const colors = useColors();
  return (
    <View
      style={[styles.slice, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    >
      {children}
    </View>
  );
}

function DateRow({ dates, today }) {
  const colors = useColors();
  const { formatDate } = useFormatter();
  return (
    <TableSlice style={styles.topSlice}>
      <Row gap="none" style={[styles.row, { borderColor: colors.border }]}>
        <AppText
          role="heading"
          variant="subheading"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.name}
        >
          {formatDate(dates[0], 'weekdayLong')}
        </AppText>
        {dates.map((date) => {
          const isThisWeek = getWeekStart(date) === getWeekStart(today);
          const color = isThisWeek ? 'primary' : 'textSecondary';
          return (
            <View
              key={date}
              accessible
              aria-label={formatDate(date)}
              style={[styles.cell, isThisWeek && { backgroundColor: colors.primaryTint }]}
            >
              <AppText variant="label" color={color}>
                {Number(date.slice(8))}
              </AppText>
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {formatDate(date, 'month')}
              </AppText>
            </View>
          );
        })}
      </Row>
    </TableSlice>
  );
}

function CustomerRow({ row, index, dates }) {
  const colors = useColors();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const frequency = row.frequencyWeeks ? describeFrequency(row.frequencyWeeks) : 'Extra visit';
  const stateLabels = row.states.map(
    (state, weekIndex) => `${formatDate(dates[weekIndex])}: ${VISIT_STATES[state].name}`,
  );
  return (
    <TableSlice>
      <Touchable
        label={[row.name, frequency, ...stateLabels].join(', ')}
        onPress={() => navigation.navigate('Customer', { customerId: row.id })}
        style={[styles.row, { borderColor: colors.border }]}
      >
        <Column flex>
          <AppText variant="label" numberOfLines={2}>{`${index + 1}. ${row.name}`}</AppText>
          <AppText variant="caption" color="textSecondary">
            {frequency}
          </AppText>
        </Column>
        {row.states.map((state, weekIndex) => (
          <View key={weekIndex} style={styles.cell}>
            <VisitStateMark state={state} />
          </View>
        ))}
      </Touchable>
    </TableSlice>
  );
}

function LoadRow({ dates, dueCounts }) {
  const { formatDate } = useFormatter();
  return (
    <TableSlice style={styles.bottomSlice}>
      <Row gap="none">
        <AppText variant="detail" color="textSecondary" style={styles.name}>
          Customers due
        </AppText>
        {dates.map((date, index) => (
          <View
            key={date}
            accessible
            aria-label={`${formatDate(date)}: ${dueCounts[index]} due`}
            style={styles.cell}
          >
            <AppText variant="subheading" isNumeric maxFontSizeMultiplier={1.2}>
              {dueCounts[index]}
            </AppText>
          </View>
        ))}
      </Row>
    </TableSlice>
  );
}

function Legend() {
  return (
    <Row wrap justify="center" style={styles.legend}>
      {['done', 'late', 'missed', 'due'].map((state) => (
        <Row key={state} gap="xs">
          <VisitStateMark state={state} />
          <AppText variant="caption" color="textSecondary">
            {VISIT_STATES[state].name}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

/** The result of getVisitPlan as a table. `banner` stands above it, and `empty` replaces it. */
export default function VisitPlanTable({ plan: { dates, rows, dueCounts }, today, banner, empty }) {
  const hasRows = rows.length > 0;
  return (
    <List
      data={rows}
      renderItem={({ item, index }) => <CustomerRow row={item} index={index} dates={dates} />}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <Column gap="sm">
          {banner}
          {hasRows && <DateRow dates={dates} today={today} />}
        </Column>
      }
      ListFooterComponent={
        hasRows ? (
          <>
            <LoadRow dates={dates} dueCounts={dueCounts} />
            <Legend />
          </>
        ) : null
      }
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  slice: {
    paddingLeft: Spacing.lg,
    paddingRight: Spacing.sm,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  topSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: Radius.card,
    borderTopRightRadius: Radius.card,
    paddingTop: Spacing.xs,
  },
  bottomSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: Radius.card,
    borderBottomRightRadius: Radius.card,
    paddingVertical: Spacing.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: Spacing.sm,
    borderBottomWidth: 1,
  },
  name: { flex: 1 },
  cell: {
    width: '13%',
    alignItems: 'center',
    paddingVertical: Spacing.xs,
    borderRadius: Radius.control,
  },
  legend: { columnGap: Spacing.lg, paddingTop: Spacing.md },
});
