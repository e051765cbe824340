import { PasswordResetScreen } from '../../components/auth/PasswordResetScreen';
import { WelcomeScreen } from '../../components/auth/WelcomeScreen';
import { Stack, ThemedNavigationContainer } from './ThemedStack';

export function SignedOutNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
