import { useNavigation } from '@react-navigation/native';

import Banner from './Banner';

/** Why `record` is Rejected. A conflict is resolved on the Sync screen. */
export default function RejectionBanner({ record, icon }) {
  const navigation = useNavigation();
  return (
    <Banner
      tone="danger"
      icon={icon}
      message={record.rejectionReason || 'The ERP gave no reason.'}
      actionLabel={record.hasConflict ? 'Open Sync' : undefined}
      onAction={() => navigation.navigate('Sync')}
    />
  );
}
