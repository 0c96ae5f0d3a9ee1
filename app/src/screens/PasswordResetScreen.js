import { useState } from 'react';

import EmailField from '../components/account/EmailField';
import AppText from '../components/AppText';
import BackHeader from '../components/BackHeader';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Column from '../components/Column';
import EmptyState from '../components/EmptyState';
import PlainScreen from '../components/PlainScreen';
import useAccountRequest from '../hooks/useAccountRequest';
import useSessionStore from '../hooks/useSessionStore';

export default function PasswordResetScreen({ navigation, route }) {
  const requestPasswordReset = useSessionStore((state) => state.requestPasswordReset);
  const [email, setEmail] = useState(route.params.email);
  const [isRequested, setIsRequested] = useState(false);

  const { submit, isSubmitting, errorMessage } = useAccountRequest(async () => {
    await requestPasswordReset(email.trim());
    setIsRequested(true);
  }, 'Enter the e-mail address that you sign in with.');

  if (isRequested) {
    return (
      <PlainScreen>
        <EmptyState
          icon="mail-unread-outline"
          title="Check your e-mail"
          message={`If ${email.trim()} has an account, a link to set a new password is on its way.`}
          actionLabel="Back to sign-in"
          onAction={navigation.goBack}
        />
      </PlainScreen>
    );
  }

  return (
    <PlainScreen>
      <BackHeader />
      <Column gap="xs">
        <AppText role="heading" variant="title">
          Reset your password
        </AppText>
        <AppText color="textSecondary">
          We will e-mail you a link to set a new one. Work saved on this phone stays here.
        </AppText>
      </Column>
      <EmailField
        value={email}
        onChangeText={setEmail}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button title="Send link" isLoading={isSubmitting} onPress={submit} />
    </PlainScreen>
  );
}
