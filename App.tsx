import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {RootNavigator} from './RootNavigator';
import type {Adapters} from './src/adapters/types';
import {ToastHost} from './src/components/ToastHost';
import {AdaptersProvider} from './src/context/AdaptersContext';
import {AppLockProvider} from './src/context/AppLockContext';
import {AppThemeProvider} from './src/context/AppThemeContext';
import {AuthProvider} from './src/context/AuthContext';
import {ConnectivityProvider} from './src/context/ConnectivityContext';
import {LanguageProvider} from './src/context/LanguageContext';
import {CrashBoundary} from './src/screens/crash/CrashBoundary';
import {AppLockGate} from './src/screens/lock/AppLockGate';

export default function App({adapters}: {adapters: Adapters}): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppThemeProvider>
            {/* Every screen has a dark header under the status bar, in both themes. */}
            <StatusBar barStyle="light-content" />
            <AdaptersProvider adapters={adapters}>
              <ConnectivityProvider>
                <AuthProvider>
                  <LanguageProvider>
                    <AppLockProvider>
                      <AppLockGate>
                        <CrashBoundary>
                          <RootNavigator />
                        </CrashBoundary>
                      </AppLockGate>
                    </AppLockProvider>
                  </LanguageProvider>
                </AuthProvider>
              </ConnectivityProvider>
            </AdaptersProvider>
            <ToastHost />
          </AppThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
