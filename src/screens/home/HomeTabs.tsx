import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import type {HomeTabParamList} from '../../types/navigation';
import {AppointmentListScreen} from '../appointments/AppointmentListScreen';
import {HomeTabBar} from './HomeTabBar';

const Tab = createBottomTabNavigator<HomeTabParamList>();

export function HomeTabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <HomeTabBar {...props} />}>
      <Tab.Screen name="Appointments" component={AppointmentListScreen} />
    </Tab.Navigator>
  );
}
