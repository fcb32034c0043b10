import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ServerCrash from 'lucide-react-native/icons/server-crash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useConnectivity} from '../context/ConnectivityContext';
import {translateError} from '../i18n/errorMessages';
import {EmptyState} from './EmptyState';
import {ScreenScrollView} from './ScreenScrollView';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Explains why a screen has no data: the phone is offline, or the request failed. */
export function ErrorState({
  title,
  error,
  onRetry,
}: ErrorStateProps): ReactNode {
  const {t} = useTranslation();
  const {isOnline} = useConnectivity();
  const retryAction = {
    label: t('actions.retry'),
    icon: RefreshCw,
    onPress: onRetry,
  };

  return (
    <ScreenScrollView>
      {isOnline ? (
        <EmptyState
          icon={ServerCrash}
          tone="danger"
          title={title}
          message={translateError(error)}
          action={retryAction}
        />
      ) : (
        <EmptyState
          icon={WifiOff}
          tone="neutral"
          title={title}
          message={t('notCachedMessage')}
          action={retryAction}
        />
      )}
    </ScreenScrollView>
  );
}
