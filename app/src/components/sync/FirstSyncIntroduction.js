import useSession from '../../hooks/useSession';
import EmptyState from '../EmptyState';

export default function FirstSyncIntroduction({ hasFailed }) {
  const { user } = useSession();
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={`Welcome, ${user.name}`}
      message={
        hasFailed
          ? 'The first sync needs a connection. It carries on from where it stopped.'
          : 'Your customers, products and debts are coming to this phone. After that, Routebook works with or without signal.'
      }
    />
  );
}
