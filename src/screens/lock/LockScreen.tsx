import LockOpen from 'lucide-react-native/icons/lock-open';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Logo} from '../../components/Logo';
import {useAppLock} from '../../context/AppLockContext';
import {useAuth} from '../../context/AuthContext';
import {makeStyles, radius, spacing} from '../../theme';

export function LockScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {t} = useTranslation('account', {keyPrefix: 'lock'});
  const {signOut} = useAuth();
  const {unlockApp} = useAppLock();
  const [hasFailed, setHasFailed] = useState(false);

  async function attemptUnlock(): Promise<void> {
    setHasFailed(false);
    setHasFailed(!(await unlockApp()));
  }

  const handleMount = useEffectEvent(() => {
    Keyboard.dismiss();
    void attemptUnlock();
  });
  useEffect(() => handleMount(), []);

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[styles.content, {paddingBottom: insets.bottom}]}>
      <View style={[styles.hero, {paddingTop: insets.top + spacing.xl}]}>
        <Logo size={88} />
        <AppText role="heading" variant="title" color="onHeader" align="center">
          {t('title')}
        </AppText>
        <AppText color="onHeader" align="center">
          {t('message')}
        </AppText>
      </View>
      <View style={styles.actions}>
        {hasFailed && <Banner tone="danger" message={t('failed')} />}
        <Button label={t('unlock')} icon={LockOpen} onPress={attemptUnlock} />
        <Button label={t('usePassword')} variant="text" onPress={signOut} />
        <AppText variant="caption" color="textMuted" align="center">
          {t('usePasswordHint')}
        </AppText>
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(colors => ({
  screen: {backgroundColor: colors.background},
  content: {flexGrow: 1},
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderBottomRightRadius: 3 * radius.header,
    backgroundColor: colors.header,
  },
  actions: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xl},
}));
