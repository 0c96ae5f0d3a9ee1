import { useState } from 'react';

import QueryContent from '../components/QueryContent';
import EmptyPeriod from '../components/reports/EmptyPeriod';
import HistoryStartNotice from '../components/reports/HistoryStartNotice';
import PeriodPicker from '../components/reports/PeriodPicker';
import RankingHeading from '../components/reports/RankingHeading';
import ReportHeader from '../components/reports/ReportHeader';
import SectionCardList from '../components/reports/SectionCardList';
import ScoreboardOptionsButton from '../components/scoreboard/ScoreboardOptionsButton';
import ScoreboardRow from '../components/scoreboard/ScoreboardRow';
import ScoreboardSummaryCard, {
  REPORT_ONLY_VIEW,
} from '../components/scoreboard/ScoreboardSummaryCard';
import Screen from '../components/Screen';
import SegmentedControl from '../components/SegmentedControl';
import SyncNotice from '../components/sync/SyncNotice';
import { getScoreboard } from '../db/scoreboardQueries';
import useFormatter from '../hooks/useFormatter';
import usePagedQuery from '../hooks/usePagedQuery';
import useRangeFormatter from '../hooks/useRangeFormatter';
import useReportFilters from '../hooks/useReportFilters';
import useReportPeriod from '../hooks/useReportPeriod';
import useSellerFilter from '../hooks/useSellerFilter';

const DIMENSION_OPTIONS = [
  { value: 'customer', title: 'Customer' },
  { value: 'item', title: 'Item' },
  { value: 'group', title: 'Group' },
];
const HISTORY_PARAM_BY_DIMENSION = { customer: 'customerId', item: 'productId', group: 'groupId' };
const INITIAL_CHOICES = { dimension: 'group', measure: 'sale', isCompared: true, view: 'area' };

export default function ScoreboardScreen({ navigation }) {
  const { formatMoney } = useFormatter();
  const formatRange = useRangeFormatter();
  const reportPeriod = useReportPeriod();
  const sellerCode = useSellerFilter();
  const { includesTax } = useReportFilters((state) => state.amountOptions);
  const [choices, setChoices] = useState(INITIAL_CHOICES);
  const updateChoices = (changes) => setChoices((current) => ({ ...current, ...changes }));

  const { dimension, measure, isCompared, view } = choices;
  const { period, range } = reportPeriod;
  const previousRange = isCompared ? reportPeriod.previousRange : null;
  const query = usePagedQuery(getScoreboard, {
    dimension,
    measure,
    range,
    previousRange,
    sellerCode,
    includesTax,
  });

  function renderScoreboard(scoreboard) {
    const { rows, totals, request } = scoreboard;
    const openHistory = ({ id }) =>
      navigation.navigate('History', {
        [HISTORY_PARAM_BY_DIMENSION[request.dimension]]: id,
        period,
        measure: request.measure,
      });

    return (
      <SectionCardList
        header={
          <>
            <SyncNotice />
            <HistoryStartNotice range={range} previousRange={previousRange} />
            {totals.currentCount > 0 && (
              <ScoreboardSummaryCard
                scoreboard={scoreboard}
                preset={period.preset}
                view={view}
                onChangeView={(value) => updateChoices({ view: value })}
              />
            )}
          </>
        }
        sections={totals.currentCount > 0 ? [{ id: 'ranking', rows }] : []}
        renderHeading={() => (
          <RankingHeading
            dimension={request.dimension}
            rowCount={totals.rowCount}
            total={formatMoney(totals.amount)}
          >
            <SegmentedControl
              label="Rank"
              options={DIMENSION_OPTIONS}
              value={dimension}
              onChange={(value) => updateChoices({ dimension: value })}
            />
          </RankingHeading>
        )}
        renderRow={(row) => (
          <ScoreboardRow
            row={row}
            measure={request.measure}
            topAmount={rows[0].amount}
            isDetailed={view === REPORT_ONLY_VIEW}
            onPress={() => openHistory(row)}
          />
        )}
        empty={
          <EmptyPeriod
            icon="stats-chart-outline"
            message="The scoreboard counts sales once the office has invoiced them."
            reportPeriod={reportPeriod}
          />
        }
        onEndReached={query.loadMore}
      />
    );
  }

  const header = (
    <ReportHeader
      title="Scoreboard"
      subtitle={formatRange(range)}
      action={
        <ScoreboardOptionsButton
          measure={measure}
          isCompared={isCompared}
          onChange={updateChoices}
        />
      }
    >
      <PeriodPicker {...reportPeriod} />
    </ReportHeader>
  );
  return (
    <Screen header={header}>
      <QueryContent query={query}>{renderScoreboard}</QueryContent>
    </Screen>
  );
}
