import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Banner} from '../../components/Banner';
import {useAdapters} from '../../context/AdaptersContext';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';

interface NotificationPermissionBannerProps {
  /** What the lawyer misses without the permission. */
  topic?: 'appointments' | 'reminders';
  style?: StyleProp<ViewStyle>;
}

export function NotificationPermissionBanner({
  topic = 'appointments',
  style,
}: NotificationPermissionBannerProps): ReactNode {
  const {t} = useTranslation('notifications', {keyPrefix: 'permissionDenied'});
  const {links} = useAdapters();

  if (useNotificationPermission() !== 'denied') {
    return null;
  }
  return (
    <View style={style}>
      <Banner
        tone="warning"
        icon={BellOff}
        message={t(topic)}
        action={{label: t('openSettings'), onPress: () => links.openSettings()}}
      />
    </View>
  );
}
