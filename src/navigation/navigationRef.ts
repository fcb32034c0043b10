import {createNavigationContainerRef} from '@react-navigation/native';
import type {AppStackParamList} from '../types/navigation';

/** Navigates from outside a screen. Screens use their `navigation` prop. */
export const navigationRef = createNavigationContainerRef<AppStackParamList>();
