import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import FailureNotice from '../components/FailureNotice';
import useSessionStore from '../hooks/useSessionStore';
import SignedInNavigator from './SignedInNavigator';
import SignedOutNavigator from './SignedOutNavigator';

export default function RootNavigator({ navigationRef }) {
  const status = useSessionStore((state) => state.status);
  const restoreSession = useSessionStore((state) => state.restoreSession);

  useEffect(() => {
    if (status === 'restoring') restoreSession();
    else SplashScreen.hide();
  }, [status, restoreSession]);

  if (status === 'restoring') return null;
  if (status === 'failed')
    return <FailureNotice title="Your data could not be opened" onRetry={restoreSession} />;
  if (status === 'signedOut') return <SignedOutNavigator />;
  return <SignedInNavigator navigationRef={navigationRef} />;
}
