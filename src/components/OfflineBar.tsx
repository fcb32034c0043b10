import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTransition, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useAppTheme} from '../context/AppThemeContext';
import {useConnectivity} from '../context/ConnectivityContext';
import {useDateFormatter} from '../hooks/useDateFormatter';
import {useOldestFetchTime} from '../hooks/useOldestFetchTime';
import {makeStyles, maxFontScale, sizes, spacing} from '../theme';
import {getLocalDate} from '../utils/dates';
import {AppPressable} from './AppPressable';
import {AppText, type AppTextProps} from './AppText';
import {Icon} from './Icon';

export function OfflineBar(): ReactNode {
  return useConnectivity().isOnline ? null : <VisibleOfflineBar />;
}

function VisibleOfflineBar(): ReactNode {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const {t} = useTranslation('offline');
  const {probeServer} = useConnectivity();
  const {formatTime, formatDateTime, timeZone, today} = useDateFormatter();
  const fetchTime = useOldestFetchTime();
  const [isProbing, startProbe] = useTransition();

  function formatFetchTime(time: number): string {
    return getLocalDate(time, timeZone) === today
      ? formatTime(time)
      : formatDateTime(time);
  }

  return (
    <View style={styles.bar}>
      <Icon icon={WifiOff} color="onInverseSurface" />
      <View aria-live="polite" style={styles.texts}>
        <BarText>
          <BarText weight="bold">{t('title')}</BarText> · {t('readOnly')}
        </BarText>
        {fetchTime !== null && (
          <BarText>{t('updated', {time: formatFetchTime(fetchTime)})}</BarText>
        )}
      </View>
      <AppPressable
        aria-label={t('reconnect')}
        aria-busy={isProbing}
        disabled={isProbing}
        onPress={() => startProbe(probeServer)}
        style={styles.reconnectButton}>
        {isProbing ? (
          <ActivityIndicator aria-hidden color={colors.onInverseSurface} />
        ) : (
          <BarText weight="bold">{t('reconnect')}</BarText>
        )}
      </AppPressable>
    </View>
  );
}

function BarText(props: AppTextProps): ReactNode {
  return (
    <AppText
      variant="caption"
      color="onInverseSurface"
      maxFontSizeMultiplier={maxFontScale.navigation}
      {...props}
    />
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.inverseSurface,
  },
  texts: {flex: 1, paddingVertical: spacing.sm},
  reconnectButton: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
}));
