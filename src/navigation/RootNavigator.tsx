import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType } from 'react';

import { useGetSessionQuery } from '../api/auth';
import { useGetBusinessQuery } from '../api/business';
import { selectIsSignedIn } from '../features/auth';
import { useAccount } from '../hooks/useAccount';
import { InviteCodeScreen } from '../screens/auth/InviteCodeScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { StartupScreen } from '../screens/auth/StartupScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useAppSelector } from '../store';
import { useTheme } from '../theme';
import { isAccessAllowed } from './access';
import { DrawerNavigator } from './DrawerNavigator';
import type { RootStackParamList } from './routes';
import { STACK_SCREENS } from './stackScreens';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
    }),
    [scheme, colors],
  );
}

/** Only the routes that the account may use exist, so a change of account replaces the screen. */
export function RootNavigator() {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { user, member, business } = useAccount();
  const sessionQuery = useGetSessionQuery(undefined, { skip: !isSignedIn });
  const businessQuery = useGetBusinessQuery(undefined, { skip: !member });

  function renderScreens() {
    if (!isSignedIn) {
      return (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        </>
      );
    }
    if (user && !member) {
      return <Stack.Screen name="InviteCode" component={InviteCodeScreen} />;
    }
    if (!member || !business) {
      return (
        <Stack.Screen name="Startup">
          {() => <StartupScreen query={member ? businessQuery : sessionQuery} />}
        </Stack.Screen>
      );
    }
    if (business.name === '' && member.role === 'owner') {
      return <Stack.Screen name="Onboarding" component={OnboardingScreen} />;
    }
    const access = { role: member.role, modules: business.modules };
    return (
      <>
        <Stack.Screen name="Drawer">{() => <DrawerNavigator access={access} />}</Stack.Screen>
        {STACK_SCREENS.filter((screen) => isAccessAllowed(screen, access)).map(
          ({ name, component, options }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
              options={options}
            />
          ),
        )}
      </>
    );
  }

  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{renderScreens()}</Stack.Navigator>
    </NavigationContainer>
  );
}
