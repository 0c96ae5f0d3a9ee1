import { getUploadSummary } from '../../db/syncQueries';
import useDialogs from '../../hooks/useDialogs';
import useGuardedAction from '../../hooks/useGuardedAction';
import useSession from '../../hooks/useSession';
import useSessionStore from '../../hooks/useSessionStore';
import { formatCount } from '../../utils/text';
import Button from '../Button';

function buildConfirmation(pendingCount) {
  if (pendingCount === 0) {
    return {
      title: 'Sign out?',
      message: 'You will need a connection to sign in again.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${formatCount(pendingCount, 'record')} not sent yet`,
    message:
      'Unsent work stays on this phone, but the office will not get it until you sign in again and sync.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

export default function SignOutButton() {
  const { database, user } = useSession();
  const signOut = useSessionStore((state) => state.signOut);
  const { requestConfirmation } = useDialogs();

  const [confirmSignOut] = useGuardedAction(
    async () => {
      const { pendingCount } = await getUploadSummary(database, { sellerCode: user.sellerCode });
      if (await requestConfirmation(buildConfirmation(pendingCount))) await signOut();
    },
    { errorMessage: 'You are still signed in. Try again.' },
  );

  return (
    <Button
      title="Sign out"
      icon="log-out-outline"
      variant="dangerSecondary"
      onPress={confirmSignOut}
    />
  );
}
