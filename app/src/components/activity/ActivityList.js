import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { calculateShare } from '../../domain/reportFigures';
import { getRecordCustomer } from '../../domain/recordCustomer';
import useFormatter from '../../hooks/useFormatter';
import useManagedSellers from '../../hooks/useManagedSellers';
import useSession from '../../hooks/useSession';
import RemarkSheet from '../remarks/RemarkSheet';
import RankingHeading from '../reports/RankingHeading';
import SectionCardList from '../reports/SectionCardList';
import { RECORD_PRESENTATION } from '../sync/recordPresentation';
import VisitSheet from '../visits/VisitSheet';
import ActivityEntryRow from './ActivityEntryRow';
import ActivityGroupRow from './ActivityGroupRow';
import ActivityLineRow from './ActivityLineRow';
import RemarkViewSheet from './RemarkViewSheet';

const isUnsent = ({ status, isEditable }) => isEditable && ['Ready', 'Pending'].includes(status);

/** Lines are list items of their own, because one order can have a thousand. */
function listEntryRows(entry) {
  const key = `${entry.kind}/${entry.id}`;
  const lineRows = entry.lines.map((line, index) => ({
    key: `${key}/${index}`,
    rowType: 'line',
    line,
  }));
  return [{ key, rowType: 'entry', entry }, ...lineRows];
}

function listSections({ groups, request }) {
  if (request.detailLevel > 1) {
    return groups.map((group) => ({
      id: group.id,
      group,
      rows: group.entries.flatMap(listEntryRows),
    }));
  }
  return groups.length > 0
    ? [{ id: 'totals', rows: groups.map((group) => ({ key: group.id, group })) }]
    : [];
}

function EntrySheet({ entry, onClose }) {
  if (entry.kind === 'visit') return <VisitSheet visitId={entry.id} onClose={onClose} />;
  if (!isUnsent(entry)) return <RemarkViewSheet remark={entry} onClose={onClose} />;
  const customer = getRecordCustomer(entry);
  return <RemarkSheet customer={customer} remarkId={entry.id} onClose={onClose} />;
}

/** The groups of a result of getActivity. An unsent entry opens its editor, any other its view. */
export default function ActivityList({ activity, ...listProps }) {
  const navigation = useNavigation();
  const { isManager } = useSession();
  const { getSellerName } = useManagedSellers();
  const { formatMoney } = useFormatter();
  const [sheetEntry, setSheetEntry] = useState(null);
  const { totals, rankedRows, request } = activity;
  const { grouping } = request;

  function openEntry(entry) {
    const { getEditorRoute, getDetailRoute } = RECORD_PRESENTATION[entry.kind];
    if (!getEditorRoute) setSheetEntry(entry);
    else navigation.navigate(...(isUnsent(entry) ? getEditorRoute : getDetailRoute)(entry));
  }

  const renderHeading = ({ group }) =>
    group ? (
      <ActivityGroupRow group={group} grouping={grouping} />
    ) : (
      <RankingHeading
        dimension={grouping}
        rowCount={totals.rowCount}
        total={formatMoney(totals.amount)}
      />
    );

  function renderRow({ group, entry, line }) {
    if (line) return <ActivityLineRow line={line} />;
    if (group) {
      return (
        <ActivityGroupRow
          group={group}
          grouping={grouping}
          fraction={calculateShare(group.amount, rankedRows[0].amount)}
        />
      );
    }
    const sellerName = isManager && !request.sellerCode && getSellerName(entry.sellerCode);
    return (
      <ActivityEntryRow
        entry={entry}
        grouping={grouping}
        sellerName={sellerName}
        onPress={() => openEntry(entry)}
      />
    );
  }

  return (
    <>
      <SectionCardList
        sections={listSections(activity)}
        renderHeading={renderHeading}
        renderRow={renderRow}
        {...listProps}
      />
      {sheetEntry && <EntrySheet entry={sheetEntry} onClose={() => setSheetEntry(null)} />}
    </>
  );
}
