import { useState } from 'react';

import ActivityControls from '../components/activity/ActivityControls';
import ActivityList from '../components/activity/ActivityList';
import ActivitySummaryCard from '../components/activity/ActivitySummaryCard';
import VisitCoverageCard from '../components/activity/VisitCoverageCard';
import EmptyState from '../components/EmptyState';
import QueryContent from '../components/QueryContent';
import EmptyPeriod from '../components/reports/EmptyPeriod';
import PeriodPicker from '../components/reports/PeriodPicker';
import ReportHeader from '../components/reports/ReportHeader';
import ReportOptionsButton from '../components/reports/ReportOptionsButton';
import Screen from '../components/Screen';
import SyncNotice from '../components/sync/SyncNotice';
import { getActivity } from '../db/activityQueries';
import usePagedQuery from '../hooks/usePagedQuery';
import useRangeFormatter from '../hooks/useRangeFormatter';
import useReportFilters from '../hooks/useReportFilters';
import useReportPeriod from '../hooks/useReportPeriod';
import useSellerFilter from '../hooks/useSellerFilter';
import useSession from '../hooks/useSession';

const INITIAL_CHOICES = { grouping: 'date', detailLevel: 2, chartType: 'bar' };

export default function ActivityScreen() {
  const { isManager } = useSession();
  const formatRange = useRangeFormatter();
  const reportPeriod = useReportPeriod({ preset: '1M' });
  const sellerCode = useSellerFilter();
  const { includesTax } = useReportFilters((state) => state.amountOptions);
  const [{ grouping, detailLevel, chartType }, setChoices] = useState(INITIAL_CHOICES);
  const updateChoices = (changes) => setChoices((current) => ({ ...current, ...changes }));
  const { range } = reportPeriod;
  const query = usePagedQuery(getActivity, {
    grouping,
    detailLevel,
    range,
    sellerCode,
    includesTax,
  });

  function renderActivity(activity) {
    const hasEntries = activity.summary.entryCount > 0;
    const header = (
      <>
        <SyncNotice />
        {hasEntries && (
          <ActivitySummaryCard
            activity={activity}
            chartType={chartType}
            onChangeChartType={(value) => updateChoices({ chartType: value })}
          />
        )}
        {isManager && <VisitCoverageCard range={range} />}
        {hasEntries && (
          <ActivityControls
            grouping={grouping}
            detailLevel={detailLevel}
            onChange={updateChoices}
          />
        )}
      </>
    );
    const empty = hasEntries ? (
      <EmptyState
        icon="cart-outline"
        title="No items ordered in this period"
        message="Receipts, remarks and visits are listed by date or by customer."
        actionLabel="Group by date"
        onAction={() => updateChoices({ grouping: 'date' })}
      />
    ) : (
      <EmptyPeriod
        icon="pulse-outline"
        title="No activity in this period"
        message="Orders, receipts, remarks and visits made in the app appear here."
        reportPeriod={reportPeriod}
      />
    );
    return (
      <ActivityList
        activity={activity}
        header={header}
        empty={empty}
        onEndReached={query.loadMore}
      />
    );
  }

  const header = (
    <ReportHeader
      title="Activity"
      subtitle={formatRange(range)}
      action={<ReportOptionsButton hasSalesFigures={false} />}
    >
      <PeriodPicker {...reportPeriod} />
    </ReportHeader>
  );
  return (
    <Screen header={header}>
      <QueryContent query={query}>{renderActivity}</QueryContent>
    </Screen>
  );
}
