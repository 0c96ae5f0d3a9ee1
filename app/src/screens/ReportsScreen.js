import { StyleSheet } from 'react-native';

import Card from '../components/Card';
import DividedList from '../components/DividedList';
import ListRow from '../components/ListRow';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import ScoreboardPreviewCard from '../components/scoreboard/ScoreboardPreviewCard';
import ScrollContent from '../components/ScrollContent';
import SyncNotice from '../components/sync/SyncNotice';
import TabHeader from '../components/TabHeader';
import { MONEY_LINKS } from '../constants/moneyLinks';
import { Spacing } from '../constants/theme';
import { getReportOverview } from '../db/reportOverviewQueries';
import useFormatter from '../hooks/useFormatter';
import useLocalQuery from '../hooks/useLocalQuery';
import useReportFilters from '../hooks/useReportFilters';
import useReportPeriod from '../hooks/useReportPeriod';
import { formatCount, joinDetails } from '../utils/text';

function describeNotices({ incidentCount, warningCount }) {
  const text = joinDetails(
    incidentCount > 0 && formatCount(incidentCount, 'incident'),
    warningCount > 0 && formatCount(warningCount, 'warning'),
  );
  return text ? `Open: ${text}` : 'Nothing open';
}

export default function ReportsScreen({ navigation }) {
  const { formatMoney } = useFormatter();
  const { period, range, previousRange } = useReportPeriod();
  const { includesTax } = useReportFilters((state) => state.amountOptions);
  const query = useLocalQuery(getReportOverview, { range, previousRange, includesTax });

  const renderLinks = (links) => (
    <Card style={styles.links}>
      <DividedList>
        {links.map(({ screen, ...rowProps }) => (
          <ListRow
            key={screen}
            hasChevron
            onPress={() => navigation.navigate(screen, {})}
            {...rowProps}
          />
        ))}
      </DividedList>
    </Card>
  );

  const renderOverview = ({ scoreboard, todayActivity, notices }) => (
    <ScrollContent isRefreshable>
      <SyncNotice />
      <ScoreboardPreviewCard
        scoreboard={scoreboard}
        preset={period.preset}
        onPress={() => navigation.navigate('Scoreboard')}
      />
      {renderLinks([
        {
          screen: 'Activity',
          icon: 'pulse',
          title: 'Activity',
          subtitle:
            todayActivity.orderCount > 0
              ? `Today: ${joinDetails(formatCount(todayActivity.orderCount, 'order'), formatMoney(todayActivity.amount))}`
              : 'Your orders, receipts and remarks',
        },
        {
          screen: 'Incidents',
          icon: 'warning',
          tone: 'danger',
          title: 'Incidents & warnings',
          subtitle: describeNotices(notices),
        },
      ])}
      {renderLinks(MONEY_LINKS)}
    </ScrollContent>
  );

  return (
    <Screen header={<TabHeader title="Reports" />}>
      <QueryContent query={query}>{renderOverview}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { paddingVertical: Spacing.xs },
});
