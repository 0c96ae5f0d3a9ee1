import { StyleSheet } from 'react-native';

import Chip from '../components/Chip';
import HistoryReport from '../components/history/HistoryReport';
import PeriodPicker from '../components/reports/PeriodPicker';
import ReportHeader from '../components/reports/ReportHeader';
import ReportOptionsButton from '../components/reports/ReportOptionsButton';
import Screen from '../components/Screen';
import { getHistoryScopeNames } from '../db/historyQueries';
import useLocalQuery from '../hooks/useLocalQuery';
import useRangeFormatter from '../hooks/useRangeFormatter';
import useReportPeriod from '../hooks/useReportPeriod';
import useSellerFilter from '../hooks/useSellerFilter';
import { joinDetails } from '../utils/text';

/** Params: `{ customerId?, productId?, groupId?, period?, kind?, measure? }`. */
export default function HistoryScreen({ route, navigation }) {
  const { period: initialPeriod, kind, measure, ...scopeIds } = route.params ?? {};
  const { customerId, ...productScope } = scopeIds;
  const formatRange = useRangeFormatter();
  const reportPeriod = useReportPeriod(initialPeriod);
  const sellerCode = useSellerFilter();
  const { customerName, productName, groupName } =
    useLocalQuery(getHistoryScopeNames, scopeIds).data ?? {};
  const productScopeName = productName ?? groupName;

  const header = (
    <ReportHeader
      title={productScopeName ?? customerName ?? 'History'}
      subtitle={joinDetails('History', formatRange(reportPeriod.range))}
      action={<ReportOptionsButton />}
      hasSellerFilter={!customerId}
    >
      <PeriodPicker {...reportPeriod} />
    </ReportHeader>
  );
  const customerChip = customerName && productScopeName && (
    <Chip
      title={customerName}
      label={`${customerName} only. Show all customers`}
      icon="storefront-outline"
      trailingIcon="close"
      tone="primary"
      onPress={() =>
        navigation.replace('History', {
          ...productScope,
          kind,
          measure,
          period: reportPeriod.period,
        })
      }
      style={styles.customerChip}
    />
  );

  return (
    <Screen header={header}>
      <HistoryReport
        key={JSON.stringify(scopeIds)}
        hasChart
        scope={{ ...scopeIds, sellerCode: customerId ? null : sellerCode }}
        reportPeriod={reportPeriod}
        initialKind={kind}
        measure={measure}
        controls={customerChip}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  customerChip: { alignSelf: 'flex-start' },
});
