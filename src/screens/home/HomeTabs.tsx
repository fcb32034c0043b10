import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import type {HomeTabParamList} from '../../types/navigation';
import {AppointmentListScreen} from '../appointments/AppointmentListScreen';
import {AvailabilityScreen} from '../availability/AvailabilityScreen';
import {CaseListScreen} from '../cases/CaseListScreen';
import {IncomeScreen} from '../income/IncomeScreen';
import {LawyerProfileScreen} from '../profile/LawyerProfileScreen';
import {HomeTabBar} from './HomeTabBar';

const Tab = createBottomTabNavigator<HomeTabParamList>();

export function HomeTabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <HomeTabBar {...props} />}>
      <Tab.Screen name="Appointments" component={AppointmentListScreen} />
      <Tab.Screen name="Availability" component={AvailabilityScreen} />
      <Tab.Screen name="Cases" component={CaseListScreen} />
      <Tab.Screen name="Income" component={IncomeScreen} />
      <Tab.Screen name="Profile" component={LawyerProfileScreen} />
    </Tab.Navigator>
  );
}
