import LinkCard from '../components/LinkCard';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import ScoreboardPreviewCard from '../components/scoreboard/ScoreboardPreviewCard';
import ScrollContent from '../components/ScrollContent';
import SyncNotice from '../components/sync/SyncNotice';
import TabHeader from '../components/TabHeader';
import { MONEY_LINKS } from '../constants/moneyLinks';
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

  const renderOverview = ({ scoreboard, todayActivity, notices }) => (
    <ScrollContent isRefreshable>
      <SyncNotice />
      <ScoreboardPreviewCard
        scoreboard={scoreboard}
        preset={period.preset}
        onPress={() => navigation.navigate('Scoreboard')}
      />
      <LinkCard
        links={[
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
        ]}
      />
      <LinkCard links={MONEY_LINKS} />
    </ScrollContent>
  );

  return (
    <Screen header={<TabHeader title="Reports" />}>
      <QueryContent query={query}>{renderOverview}</QueryContent>
    </Screen>
  );
}
