import { useState } from 'react';

import BackHeader from '../components/BackHeader';
import Button from '../components/Button';
import DayReceiptList from '../components/collections/DayReceiptList';
import { buildDaySummaryDocument } from '../components/collections/receiptDocuments';
import DatePickerSheet from '../components/DatePickerSheet';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import QueryContent from '../components/QueryContent';
import SellerFilter from '../components/reports/SellerFilter';
import Row from '../components/Row';
import Screen from '../components/Screen';
import { listDayReceipts } from '../db/receiptQueries';
import { summarizeReceiptsBySeller } from '../domain/receipts';
import useCompany from '../hooks/useCompany';
import useFormatter from '../hooks/useFormatter';
import useGuardedAction from '../hooks/useGuardedAction';
import useLocalQuery from '../hooks/useLocalQuery';
import useSellerFilter from '../hooks/useSellerFilter';
import useServices from '../hooks/useServices';
import useToday from '../hooks/useToday';
import { addCalendarDays } from '../utils/dates';

export default function DaySummaryScreen({ navigation, route }) {
  const today = useToday();
  const company = useCompany();
  const formatter = useFormatter();
  const { documentPrinter } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = route.params?.date ?? today;
  const setDate = (nextDate) => navigation.setParams({ date: nextDate });
  const showPreviousDay = () => setDate(addCalendarDays(date, -1));
  const query = useLocalQuery(listDayReceipts, { date, sellerCode: useSellerFilter() });

  const [shareSummary] = useGuardedAction(
    () => {
      const sellerSummaries = summarizeReceiptsBySeller(query.data);
      return documentPrinter.shareDocument(
        buildDaySummaryDocument({ date, sellerSummaries, companyName: company.name, formatter }),
      );
    },
    { errorMessage: 'The PDF could not be made. Try again.' },
  );

  const header = (
    <>
      <BackHeader title="Day summary">
        <SellerFilter />
      </BackHeader>
      <Row>
        <IconButton icon="chevron-back" label="Previous day" size={20} onPress={showPreviousDay} />
        <Button
          flex
          title={formatter.formatRelativeDate(date, today, 'weekday')}
          icon="calendar-outline"
          variant="field"
          size="small"
          onPress={() => setIsPickerOpen(true)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next day"
          size={20}
          disabled={date >= today}
          onPress={() => setDate(addCalendarDays(date, 1))}
        />
      </Row>
    </>
  );
  const footer = query.data?.length > 0 && (
    <Button
      title="Share PDF"
      icon="share-outline"
      disabled={query.isStale}
      onPress={shareSummary}
    />
  );
  const empty = (
    <EmptyState
      icon="wallet-outline"
      title="Nothing collected"
      message="No receipt was taken on this day."
      actionLabel="See the day before"
      onAction={showPreviousDay}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryContent query={query}>
        {(receipts) => <DayReceiptList receipts={receipts} empty={empty} />}
      </QueryContent>
      {isPickerOpen && (
        <DatePickerSheet
          title="Choose a day"
          value={date}
          maximumDate={today}
          onChange={setDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
