import { StyleSheet, View } from 'react-native';

import useFormatter from '../../hooks/useFormatter';
import AppText from '../AppText';
import Card from '../Card';
import ReportChart from '../charts/ReportChart';
import Icon from '../Icon';
import { describeTax } from '../reports/reportText';
import SummaryHeadline from '../reports/SummaryHeadline';
import ChangeSummary from './ChangeSummary';

/** The scoreboard's headline and trend, as one button that opens it. */
export default function ScoreboardPreviewCard({ scoreboard, preset, onPress }) {
  const { formatWholeMoney } = useFormatter();
  const { totals, trend, request } = scoreboard;
  const { includesTax, range, previousRange } = request;

  return (
    <Card
      title="Scoreboard"
      accessory={<Icon name="chevron-forward" size={18} color="textMuted" />}
      onPress={onPress}
    >
      {totals.currentCount === 0 ? (
        <AppText variant="detail" color="textSecondary">
          Your sales by customer, item and group, once the office has invoiced them.
        </AppText>
      ) : (
        <>
          <SummaryHeadline
            name={describeTax('Sales', includesTax)}
            value={formatWholeMoney(totals.amount)}
          />
          <ChangeSummary scoreboard={scoreboard} preset={preset} />
          <View aria-hidden style={styles.chart}>
            <ReportChart
              type="area"
              subject="sales"
              trend={trend}
              range={range}
              previousRange={previousRange}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { pointerEvents: 'none' },
});
