import { StyleSheet } from 'react-native';

import useRangeFormatter from '../../hooks/useRangeFormatter';
import useReportPeriod from '../../hooks/useReportPeriod';
import AppText from '../AppText';
import Column from '../Column';
import HistoryReport from '../history/HistoryReport';
import Row from '../Row';
import PeriodPicker from './PeriodPicker';
import ReportOptionsButton from './ReportOptionsButton';

export default function CustomerHistoryTab({ customer }) {
  const reportPeriod = useReportPeriod();
  const formatRange = useRangeFormatter();
  const controls = (
    <Column style={styles.controls}>
      <PeriodPicker {...reportPeriod} />
      <Row justify="space-between">
        <AppText variant="detail" color="textSecondary" style={styles.dates}>
          {formatRange(reportPeriod.range)}
        </AppText>
        <ReportOptionsButton />
      </Row>
    </Column>
  );
  return (
    <HistoryReport
      scope={{ customerId: customer.id }}
      reportPeriod={reportPeriod}
      controls={controls}
    />
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: -4, marginBottom: -8 },
  dates: { flex: 1 },
});
