import { useState } from 'react';

import Chip from '../components/Chip';
import EmptyState from '../components/EmptyState';
import IncidentList from '../components/incidents/IncidentList';
import WarningList from '../components/incidents/WarningList';
import EmptyPeriod from '../components/reports/EmptyPeriod';
import PeriodPicker from '../components/reports/PeriodPicker';
import ReportHeader from '../components/reports/ReportHeader';
import Screen from '../components/Screen';
import SegmentedControl from '../components/SegmentedControl';
import SyncNotice from '../components/sync/SyncNotice';
import useRangeFormatter from '../hooks/useRangeFormatter';
import useReportPeriod from '../hooks/useReportPeriod';
import useSellerFilter from '../hooks/useSellerFilter';
import useSession from '../hooks/useSession';

const SECTIONS = {
  incidents: {
    title: 'Incidents',
    SectionList: IncidentList,
    icon: 'cube-outline',
    message: 'A delivery that differs from its order appears here.',
  },
  warnings: {
    title: 'Warnings',
    SectionList: WarningList,
    icon: 'warning-outline',
    message: 'What the office flags about a customer appears here.',
  },
};
const SECTION_OPTIONS = Object.entries(SECTIONS).map(([value, { title }]) => ({ value, title }));

export default function IncidentsScreen() {
  const { isManager } = useSession();
  const formatRange = useRangeFormatter();
  const sellerCode = useSellerFilter();
  const { period, range, setPeriod } = useReportPeriod();
  const [section, setSection] = useState('incidents');
  const [isOpenOnly, setIsOpenOnly] = useState(true);
  const { SectionList, icon, message } = SECTIONS[section];

  function showPeriod(nextPeriod) {
    setIsOpenOnly(false);
    setPeriod(nextPeriod);
  }
  const reportPeriod = { period, range, setPeriod: showPeriod };

  const header = (
    <ReportHeader
      title={isManager ? 'Incidents' : 'Incidents & warnings'}
      subtitle={isOpenOnly ? 'Open, of any date' : formatRange(range)}
    >
      <PeriodPicker {...reportPeriod} isInactive={isOpenOnly}>
        <Chip isCompact title="Open" isSelected={isOpenOnly} onPress={() => setIsOpenOnly(true)} />
      </PeriodPicker>
      <SegmentedControl
        label="List"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
    </ReportHeader>
  );
  const empty = isOpenOnly ? (
    <EmptyState
      icon={icon}
      tone="success"
      title={`No open ${section}`}
      message={message}
      actionLabel="See closed ones"
      onAction={() => showPeriod({ preset: '6M' })}
    />
  ) : (
    <EmptyPeriod
      icon={icon}
      title={`No ${section} in this period`}
      message={message}
      reportPeriod={reportPeriod}
    />
  );

  return (
    <Screen header={header}>
      <SectionList
        filter={{ sellerCode, ...(isOpenOnly ? { isOpenOnly } : { range }) }}
        header={<SyncNotice />}
        empty={empty}
      />
    </Screen>
  );
}
