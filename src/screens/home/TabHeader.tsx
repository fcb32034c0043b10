import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Header} from '../../components/Header';
import {HeaderText} from '../../components/HeaderText';
import {IconButton} from '../../components/IconButton';
import {useUnreadNotificationCount} from '../../hooks/resources/notifications';
import {spacing} from '../../theme';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s that precede the bell. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function TabHeader({
  title,
  subtitle,
  actions,
  children,
}: TabHeaderProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <Header>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <HeaderText
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {title}
          </HeaderText>
          {subtitle ? (
            <HeaderText variant="caption">{subtitle}</HeaderText>
          ) : null}
        </View>
        {actions}
        <IconButton
          icon={Bell}
          variant="headerControl"
          label={t('notificationBell', {count: unreadCount})}
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('NotificationList')}
        />
      </View>
      {children}
    </Header>
  );
}

const styles = StyleSheet.create({
  // As tall as a title with its subtitle, so that the bell stays put while the subtitle loads.
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
  },
  titles: {flex: 1},
});
