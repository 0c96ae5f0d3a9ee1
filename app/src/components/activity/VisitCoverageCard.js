import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Spacing } from '../../constants/theme';
import { getVisitCoverage } from '../../db/coverageQueries';
import { calculateShare } from '../../domain/reportFigures';
import useColors from '../../hooks/useColors';
import useFormatter from '../../hooks/useFormatter';
import useLocalQuery from '../../hooks/useLocalQuery';
import useManagedSellers from '../../hooks/useManagedSellers';
import useReportFilters from '../../hooks/useReportFilters';
import useSellerFilter from '../../hooks/useSellerFilter';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import Row from '../Row';
import Touchable from '../Touchable';

const COLLAPSED_SELLER_COUNT = 4;
const NO_VISITS = { dueCount: 0, visitedCount: 0, orderedCount: 0 };
const COUNTS = [
  { field: 'dueCount', name: 'due', color: 'border' },
  { field: 'visitedCount', name: 'visited', color: 'series2' },
  { field: 'orderedCount', name: 'ordered', color: 'series1' },
];

function SellerCoverage({ name, coverage, onPress }) {
  const colors = useColors();
  const { formatNumber, formatPercent } = useFormatter();
  const getPercentage = (field) => 100 * calculateShare(coverage[field], coverage.dueCount);
  const describeCount = (count) => `${formatNumber(coverage[count.field])} ${count.name}`;

  return (
    <Touchable
      label={`${name}: ${COUNTS.map(describeCount).join(', ')}`}
      onPress={onPress}
      style={styles.seller}
    >
      <Row>
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <AppText isNumeric variant="label">
          {coverage.dueCount > 0 ? formatPercent(getPercentage('visitedCount'), 0) : '–'}
        </AppText>
      </Row>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        {COUNTS.map(({ field, color }) => (
          <View
            key={field}
            style={[
              styles.bar,
              { width: `${getPercentage(field)}%`, backgroundColor: colors[color] },
            ]}
          />
        ))}
      </View>
      <Row wrap gap="md">
        {COUNTS.map((count) => (
          <Row key={count.field} gap="xs">
            <View style={[styles.swatch, { backgroundColor: colors[count.color] }]} />
            <AppText variant="caption" color="textSecondary">
              {describeCount(count)}
            </AppText>
          </Row>
        ))}
      </Row>
    </Touchable>
  );
}

/** Each seller's due visits in `range`. Tapping a seller sets or clears the seller filter. */
export default function VisitCoverageCard({ range }) {
  const { sellers } = useManagedSellers();
  const sellerCode = useSellerFilter();
  const setSellerCode = useReportFilters((state) => state.setSellerCode);
  const query = useLocalQuery(getVisitCoverage, range);
  const [isExpanded, setIsExpanded] = useState(false);
  if (query.error) {
    return (
      <Banner
        tone="danger"
        message="Visit coverage could not be loaded."
        actionLabel="Try again"
        onAction={query.retry}
      />
    );
  }
  if (query.isLoading || sellers.length === 0) return null;

  const filteredSellers = sellers.filter(({ code }) => !sellerCode || code === sellerCode);
  const visibleSellers = isExpanded
    ? filteredSellers
    : filteredSellers.slice(0, COLLAPSED_SELLER_COUNT);
  return (
    <Card title="Visit coverage" gap="xs">
      {visibleSellers.map(({ code, name }) => (
        <SellerCoverage
          key={code}
          name={name}
          coverage={query.data.find((row) => row.sellerCode === code) ?? NO_VISITS}
          onPress={() => setSellerCode(sellerCode ? null : code)}
        />
      ))}
      {filteredSellers.length > COLLAPSED_SELLER_COUNT && (
        <Button
          variant="text"
          size="small"
          title={isExpanded ? 'Show fewer' : `Show all ${filteredSellers.length} sellers`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  seller: { gap: Spacing.xs, paddingVertical: Spacing.xs },
  name: { flex: 1 },
  track: { height: 6, borderRadius: Radius.pill },
  bar: { position: 'absolute', height: '100%', borderRadius: Radius.pill },
  swatch: { width: 8, height: 8, borderRadius: Radius.pill },
});
