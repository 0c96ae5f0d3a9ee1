import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getHistory } from '../../db/historyQueries';
import { createCustomPeriod } from '../../domain/reportPeriod';
import useColors from '../../hooks/useColors';
import useFormatter from '../../hooks/useFormatter';
import usePagedQuery from '../../hooks/usePagedQuery';
import useReportFilters from '../../hooks/useReportFilters';
import QueryContent from '../QueryContent';
import EmptyPeriod from '../reports/EmptyPeriod';
import HistoryStartNotice from '../reports/HistoryStartNotice';
import RankingHeading from '../reports/RankingHeading';
import SectionCardList from '../reports/SectionCardList';
import SegmentedControl from '../SegmentedControl';
import { HISTORY_KINDS } from './historyKinds';
import HistoryRow from './HistoryRow';
import HistorySummaryCard from './HistorySummaryCard';

const KIND_OPTIONS = Object.entries(HISTORY_KINDS).map(([value, { title }]) => ({ value, title }));

/** A dimension that `scope` already fixes is not offered. */
function listDimensionOptions({ customerId, productId }) {
  return [
    !productId && { value: 'item', title: 'By product' },
    !customerId && { value: 'customer', title: 'By customer' },
    { value: 'date', title: 'By date' },
  ].filter(Boolean);
}

function narrowHistory({ dimension, id, period }) {
  if (dimension === 'date') return { period: createCustomPeriod({ from: id, to: id }) };
  return { period, [dimension === 'item' ? 'productId' : 'customerId']: id };
}

/**
 * The history of `scope`, which is `{ customerId?, productId?, groupId?, sellerCode? }`.
 * `measure` is the amount shown for sales, and `controls` scroll with the list.
 */
export default function HistoryReport({
  scope,
  reportPeriod,
  initialKind = 'sale',
  measure = 'sale',
  hasChart = false,
  controls,
}) {
  const navigation = useNavigation();
  const colors = useColors();
  const { formatMoney } = useFormatter();
  const { includesTax } = useReportFilters((state) => state.amountOptions);
  const dimensionOptions = listDimensionOptions(scope);
  const [kind, setKind] = useState(initialKind);
  const [dimension, setDimension] = useState(dimensionOptions[0].value);
  const { period, range } = reportPeriod;
  const includesTrend = hasChart && kind === 'sale' && range.from !== range.to;
  const query = usePagedQuery(getHistory, {
    scope,
    kind,
    measure: kind === 'sale' ? measure : 'sale',
    dimension,
    range,
    includesTax,
    includesTrend,
  });

  function renderHistory(history) {
    const { rows, totals, request } = history;
    const canNarrow =
      request.dimension !== 'date' || (dimensionOptions.length > 1 && range.from !== range.to);
    const { sellerCode, ...scopeIds } = scope;
    const openRow = ({ id }) =>
      navigation.push('History', {
        ...scopeIds,
        kind,
        measure,
        ...narrowHistory({ dimension: request.dimension, id, period }),
      });
    const { icon, emptyMessage } = HISTORY_KINDS[request.kind];

    return (
      <SectionCardList
        header={
          <>
            {controls}
            <SegmentedControl
              label="Kind of history"
              options={KIND_OPTIONS}
              value={kind}
              onChange={setKind}
              style={{ backgroundColor: colors.border }}
            />
            <HistoryStartNotice range={range} />
            {rows.length > 0 && <HistorySummaryCard history={history} />}
          </>
        }
        sections={rows.length > 0 ? [{ id: 'history', rows }] : []}
        renderHeading={() => (
          <RankingHeading
            dimension={request.dimension}
            rowCount={totals.rowCount}
            total={formatMoney(totals[request.measure])}
          >
            {dimensionOptions.length > 1 && (
              <SegmentedControl
                label="Group history"
                options={dimensionOptions}
                value={dimension}
                onChange={setDimension}
              />
            )}
          </RankingHeading>
        )}
        renderRow={(row) => (
          <HistoryRow
            row={row}
            kind={request.kind}
            measure={request.measure}
            dimension={request.dimension}
            onPress={canNarrow ? () => openRow(row) : undefined}
          />
        )}
        empty={<EmptyPeriod icon={icon} message={emptyMessage} reportPeriod={reportPeriod} />}
        onEndReached={query.loadMore}
      />
    );
  }

  return <QueryContent query={query}>{renderHistory}</QueryContent>;
}
