import { useState } from 'react';

import useToday from '../../hooks/useToday';
import { formatCount } from '../../utils/text';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import DividedList from '../DividedList';
import SyncRecordRow from './SyncRecordRow';

const PAGE_SIZE = 20;

/** Everything that waits for upload, then what was uploaded today. */
export default function UploadsCard({ pendingRecords, uploadedRecords }) {
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const records = [...pendingRecords, ...uploadedRecords];
  const hiddenCount = records.length - visibleCount;
  return (
    <Card
      title={records.every(({ date }) => date === today) ? 'Today' : 'Your work'}
      gap="xs"
      accessory={
        <AppText variant="detail" color="textSecondary">
          {formatCount(pendingRecords.length, 'pending upload')}
        </AppText>
      }
    >
      {records.length === 0 ? (
        <AppText variant="detail" color="textSecondary">
          Orders, receipts and notes that you save wait here until you sync.
        </AppText>
      ) : (
        <DividedList>
          {records.slice(0, visibleCount).map((record) => (
            <SyncRecordRow key={`${record.kind} ${record.id}`} record={record} />
          ))}
        </DividedList>
      )}
      {hiddenCount > 0 && (
        <Button
          title={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
          variant="text"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
