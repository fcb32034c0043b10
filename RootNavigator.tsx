import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ReactNode} from 'react';
import {useAdapters} from './src/context/AdaptersContext';
import {useAppTheme} from './src/context/AppThemeContext';
import {useAuth} from './src/context/AuthContext';
import {useLiveUpdates} from './src/hooks/useLiveUpdates';
import {navigationRef} from './src/navigation/navigationRef';
import {useIncomingTargets} from './src/navigation/useIncomingTargets';
import {AppointmentDetailScreen} from './src/screens/appointments/AppointmentDetailScreen';
import {NotApprovedScreen} from './src/screens/auth/NotApprovedScreen';
import {ProfileLoadingScreen} from './src/screens/auth/ProfileLoadingScreen';
import {SignInScreen} from './src/screens/auth/SignInScreen';
import {HomeTabs} from './src/screens/home/HomeTabs';
import {NotificationListScreen} from './src/screens/notifications/NotificationListScreen';
import type {AppStackParamList} from './src/types/navigation';

const Stack = createNativeStackNavigator<AppStackParamList>();

const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </>
);

const approvedScreens = (
  <>
    <Stack.Screen name="Home" component={HomeTabs} />
    <Stack.Screen
      name="AppointmentDetail"
      component={AppointmentDetailScreen}
    />
    <Stack.Screen name="NotificationList" component={NotificationListScreen} />
  </>
);

export function RootNavigator(): ReactNode {
  const {hideSplashScreen} = useAdapters();
  const {navigationTheme} = useAppTheme();
  const {status, lawyer} = useAuth();
  const [isReady, setIsReady] = useState(false);

  useLiveUpdates();
  useIncomingTargets({isNavigationReady: isReady});

  function handleReady(): void {
    setIsReady(true);
    void hideSplashScreen();
  }

  // A screen outside the current branch is not registered, so nothing can navigate to it.
  function selectScreens(): ReactNode {
    if (status !== 'signedIn') {
      return signedOutScreens;
    }
    if (lawyer === null) {
      return (
        <Stack.Screen name="ProfileLoading" component={ProfileLoadingScreen} />
      );
    }
    if (lawyer.approvalStatus !== 'approved') {
      return <Stack.Screen name="NotApproved" component={NotApprovedScreen} />;
    }
    return approvedScreens;
  }

  if (status === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={handleReady}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {selectScreens()}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
