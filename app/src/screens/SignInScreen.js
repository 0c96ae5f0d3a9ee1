import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import EmailField from '../components/account/EmailField';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import BrandMark from '../components/BrandMark';
import Button from '../components/Button';
import Column from '../components/Column';
import IconButton from '../components/IconButton';
import PlainScreen from '../components/PlainScreen';
import TextField from '../components/TextField';
import { Spacing } from '../constants/theme';
import useAccountRequest from '../hooks/useAccountRequest';
import useSessionStore from '../hooks/useSessionStore';

export default function SignInScreen({ navigation }) {
  const signIn = useSessionStore((state) => state.signIn);
  const expiredEmail = useSessionStore((state) => state.isExpired && state.session.user.email);
  const [email, setEmail] = useState(expiredEmail || '');
  const [password, setPassword] = useState('');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [isValidated, setIsValidated] = useState(false);
  const passwordInput = useRef(null);

  const { submit, isSubmitting, errorMessage } = useAccountRequest(async () => {
    setIsValidated(true);
    if (email.trim() && password) await signIn({ email, password });
  }, 'Check your e-mail and password.');

  return (
    <PlainScreen>
      <View style={styles.topSpace} />
      <BrandMark />
      <Column gap="xs" style={styles.introduction}>
        <AppText role="heading" variant="display">
          Routebook
        </AppText>
        <AppText color="textSecondary">
          Your route, orders and collections,{'\n'}with or without signal.
        </AppText>
      </Column>
      {expiredEmail && !errorMessage && (
        <Banner
          tone="primary"
          icon="lock-closed"
          message="Sign in again to sync. Your work is still on this phone."
        />
      )}
      <EmailField
        value={email}
        onChangeText={setEmail}
        error={isValidated && !email.trim() && 'Enter your e-mail.'}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current.focus()}
      />
      <TextField
        ref={passwordInput}
        label="Password"
        icon="lock-closed-outline"
        value={password}
        onChangeText={setPassword}
        error={isValidated && !password && 'Enter your password.'}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
        accessory={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            color="textSecondary"
            size={20}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.passwordToggle}
          />
        }
      />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Column gap="xs">
        <Button title="Sign in" isLoading={isSubmitting} onPress={submit} />
        <Button
          title="Forgot your password?"
          variant="text"
          onPress={() => navigation.navigate('PasswordReset', { email })}
        />
      </Column>
      <View style={styles.bottomSpace} />
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  topSpace: { flexGrow: 1 },
  bottomSpace: { flexGrow: 3 },
  introduction: { marginTop: Spacing.sm, marginBottom: Spacing.md },
  passwordToggle: { marginRight: -Spacing.md },
});
