import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ReactNode} from 'react';
import {useAdapters} from './src/context/AdaptersContext';
import {useAppTheme} from './src/context/AppThemeContext';
import {useAuth} from './src/context/AuthContext';
import {navigationRef} from './src/navigation/navigationRef';
import {useIncomingTargets} from './src/navigation/useIncomingTargets';
import {ChangePasswordScreen} from './src/screens/account/ChangePasswordScreen';
import {DeleteAccountScreen} from './src/screens/account/DeleteAccountScreen';
import {RecoverPasswordScreen} from './src/screens/account/RecoverPasswordScreen';
import {SecurityScreen} from './src/screens/account/SecurityScreen';
import {SessionListScreen} from './src/screens/account/SessionListScreen';
import {AgendaScreen} from './src/screens/agenda/AgendaScreen';
import {AppointmentDetailScreen} from './src/screens/appointments/AppointmentDetailScreen';
import {MoveAppointmentScreen} from './src/screens/appointments/MoveAppointmentScreen';
import {NewAppointmentScreen} from './src/screens/appointments/NewAppointmentScreen';
import {NotApprovedScreen} from './src/screens/auth/NotApprovedScreen';
import {ProfileLoadingScreen} from './src/screens/auth/ProfileLoadingScreen';
import {SignInScreen} from './src/screens/auth/SignInScreen';
import {BlockListScreen} from './src/screens/blocks/BlockListScreen';
import {BlockTimeScreen} from './src/screens/blocks/BlockTimeScreen';
import {HolidayListScreen} from './src/screens/blocks/HolidayListScreen';
import {CalendarFeedScreen} from './src/screens/calendarFeed/CalendarFeedScreen';
import {CaseDetailScreen} from './src/screens/cases/CaseDetailScreen';
import {CaseHistoryScreen} from './src/screens/cases/CaseHistoryScreen';
import {CaseNotesScreen} from './src/screens/cases/CaseNotesScreen';
import {EditCaseScreen} from './src/screens/cases/EditCaseScreen';
import {NewCaseScreen} from './src/screens/cases/NewCaseScreen';
import {ClientDetailScreen} from './src/screens/clients/ClientDetailScreen';
import {ClientHistoryScreen} from './src/screens/clients/ClientHistoryScreen';
import {ClientListScreen} from './src/screens/clients/ClientListScreen';
import {EditClientScreen} from './src/screens/clients/EditClientScreen';
import {DeadlineDetailScreen} from './src/screens/deadlines/DeadlineDetailScreen';
import {EditDeadlineScreen} from './src/screens/deadlines/EditDeadlineScreen';
import {NewDeadlineScreen} from './src/screens/deadlines/NewDeadlineScreen';
import {AdjournHearingScreen} from './src/screens/hearings/AdjournHearingScreen';
import {EditHearingScreen} from './src/screens/hearings/EditHearingScreen';
import {HearingDetailScreen} from './src/screens/hearings/HearingDetailScreen';
import {NewHearingScreen} from './src/screens/hearings/NewHearingScreen';
import {HomeTabs} from './src/screens/home/HomeTabs';
import {DebtListScreen} from './src/screens/income/DebtListScreen';
import {IncomeMonthScreen} from './src/screens/income/IncomeMonthScreen';
import {PaymentListScreen} from './src/screens/income/PaymentListScreen';
import {NotificationListScreen} from './src/screens/notifications/NotificationListScreen';
import {EditProfileScreen} from './src/screens/profile/EditProfileScreen';
import {ReminderSettingsScreen} from './src/screens/reminders/ReminderSettingsScreen';
import {EditPaymentScreen} from './src/screens/payments/EditPaymentScreen';
import {RecordPaymentScreen} from './src/screens/payments/RecordPaymentScreen';
import {ReportClientScreen} from './src/screens/reports/ReportClientScreen';
import {ProposeRescheduleScreen} from './src/screens/reschedule/ProposeRescheduleScreen';
import {BookingLimitsScreen} from './src/screens/schedule/BookingLimitsScreen';
import {ScheduleSettingsScreen} from './src/screens/schedule/ScheduleSettingsScreen';
import {useLiveUpdates} from './src/sync/useLiveUpdates';
import {usePracticeSync} from './src/sync/usePracticeSync';
import type {AppStackParamList} from './src/types/navigation';

const Stack = createNativeStackNavigator<AppStackParamList>();

const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="RecoverPassword" component={RecoverPasswordScreen} />
  </>
);

const notApprovedScreens = (
  <>
    <Stack.Screen name="NotApproved" component={NotApprovedScreen} />
    {/* Without the key, this screen would stay open alone when the approval changes. */}
    <Stack.Screen
      name="DeleteAccount"
      component={DeleteAccountScreen}
      navigationKey="notApproved"
    />
  </>
);

const approvedScreens = (
  <>
    <Stack.Screen name="Home" component={HomeTabs} />
    <Stack.Screen
      name="AppointmentDetail"
      component={AppointmentDetailScreen}
    />
    <Stack.Screen name="NewAppointment" component={NewAppointmentScreen} />
    <Stack.Screen name="MoveAppointment" component={MoveAppointmentScreen} />
    <Stack.Screen name="ReportClient" component={ReportClientScreen} />
    <Stack.Screen name="NotificationList" component={NotificationListScreen} />
    <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />

    <Stack.Screen
      name="ProposeReschedule"
      component={ProposeRescheduleScreen}
    />
    <Stack.Screen name="ScheduleSettings" component={ScheduleSettingsScreen} />
    <Stack.Screen name="BookingLimits" component={BookingLimitsScreen} />
    <Stack.Screen name="BlockTime" component={BlockTimeScreen} />
    <Stack.Screen name="BlockList" component={BlockListScreen} />
    <Stack.Screen name="HolidayList" component={HolidayListScreen} />
    <Stack.Screen name="CalendarFeed" component={CalendarFeedScreen} />

    <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
    <Stack.Screen name="NewCase" component={NewCaseScreen} />
    <Stack.Screen name="EditCase" component={EditCaseScreen} />
    <Stack.Screen name="CaseNotes" component={CaseNotesScreen} />
    <Stack.Screen name="CaseHistory" component={CaseHistoryScreen} />

    <Stack.Screen name="ClientList" component={ClientListScreen} />
    <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
    <Stack.Screen name="EditClient" component={EditClientScreen} />
    <Stack.Screen name="ClientHistory" component={ClientHistoryScreen} />

    <Stack.Screen name="Agenda" component={AgendaScreen} />
    <Stack.Screen name="HearingDetail" component={HearingDetailScreen} />
    <Stack.Screen name="NewHearing" component={NewHearingScreen} />
    <Stack.Screen name="EditHearing" component={EditHearingScreen} />
    <Stack.Screen name="AdjournHearing" component={AdjournHearingScreen} />
    <Stack.Screen name="DeadlineDetail" component={DeadlineDetailScreen} />
    <Stack.Screen name="NewDeadline" component={NewDeadlineScreen} />
    <Stack.Screen name="EditDeadline" component={EditDeadlineScreen} />

    <Stack.Screen name="IncomeMonth" component={IncomeMonthScreen} />
    <Stack.Screen name="PaymentList" component={PaymentListScreen} />
    <Stack.Screen name="DebtList" component={DebtListScreen} />
    <Stack.Screen name="RecordPayment" component={RecordPaymentScreen} />
    <Stack.Screen name="EditPayment" component={EditPaymentScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Security" component={SecurityScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="SessionList" component={SessionListScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

export function RootNavigator(): ReactNode {
  const {hideSplashScreen} = useAdapters();
  const {navigationTheme} = useAppTheme();
  const {status, lawyer} = useAuth();
  const [isReady, setIsReady] = useState(false);

  useLiveUpdates();
  usePracticeSync();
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
      return notApprovedScreens;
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
      {/* On iOS the native stack overrides the style that `StatusBar` sets. */}
      <Stack.Navigator
        screenOptions={{headerShown: false, statusBarStyle: 'light'}}>
        {selectScreens()}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
