import { createNativeStackNavigator } from '@react-navigation/native-stack';

import PasswordResetScreen from '../screens/PasswordResetScreen';
import SignInScreen from '../screens/SignInScreen';
import ThemedContainer from './ThemedContainer';

const Stack = createNativeStackNavigator();

export default function SignedOutNavigator() {
  return (
    <ThemedContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      </Stack.Navigator>
    </ThemedContainer>
  );
}
