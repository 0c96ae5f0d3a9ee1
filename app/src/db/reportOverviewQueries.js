import { getActivity } from './activityQueries';
import { countOpenNotices } from './incidentQueries';
import { getScoreboard } from './scoreboardQueries';

/** Returns the headline of each report. `range` ends today. */
export async function getReportOverview(database, { range, previousRange, includesTax }) {
  const common = { includesTax, rowLimit: 1 };
  const scoreboard = await getScoreboard(database, {
    ...common,
    dimension: 'customer',
    measure: 'sale',
    range,
    previousRange,
  });
  const { summary } = await getActivity(database, {
    ...common,
    grouping: 'date',
    detailLevel: 1,
    range: { from: range.to, to: range.to },
  });
  return { scoreboard, todayActivity: summary, notices: await countOpenNotices(database) };
}
