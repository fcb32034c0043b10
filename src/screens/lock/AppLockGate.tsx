import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Logo} from '../../components/Logo';
import {useAppLock} from '../../context/AppLockContext';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {makeStyles} from '../../theme';
import {LockScreen} from './LockScreen';
import {WindowOverlay} from './WindowOverlay';

/** Covers `children` while locked and in the app switcher. They stay mounted, so no input is lost. */
export function AppLockGate({children}: {children: ReactNode}): ReactNode {
  const styles = useStyles();
  const {t} = useTranslation('account');
  const {isEnabled, isLocked} = useAppLock();
  const isAppActive = useIsAppActive();
  const isCovered = isLocked || (isEnabled && !isAppActive);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.covered]}>
        {children}
      </View>
      {isCovered && (
        <WindowOverlay label={t('lock.title')}>
          {isLocked ? (
            <LockScreen />
          ) : (
            <View style={styles.cover}>
              <Logo size={112} />
            </View>
          )}
        </WindowOverlay>
      )}
    </>
  );
}

const useStyles = makeStyles(colors => ({
  content: {flex: 1},
  covered: {opacity: 0},
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));
