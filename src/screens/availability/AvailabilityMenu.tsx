import {useNavigation} from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../components/ActionSheet';
import {IconButton} from '../../components/IconButton';
import {useSheet} from '../../hooks/useSheet';
import {BLOCK_LINKS} from '../blocks/BlockLinks';

const MENU_ITEMS = [
  ...BLOCK_LINKS,
  {route: 'BookingLimits', icon: Timer},
  {route: 'CalendarFeed', icon: CalendarSync},
] as const;

export function AvailabilityMenu(): ReactNode {
  const {t} = useTranslation('availability');
  const navigation = useNavigation();
  const sheet = useSheet();

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        variant="headerControl"
        label={t('menu.title')}
        onPress={sheet.open}
      />
      <ActionSheet
        {...sheet.props}
        title={t('menu.title')}
        actions={MENU_ITEMS.map(({route, icon}) => ({
          icon,
          label: t(`menu.${route}.label`),
          description: t(`menu.${route}.description`),
          onPress: () => navigation.navigate(route),
        }))}
      />
    </>
  );
}
