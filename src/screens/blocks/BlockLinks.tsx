import {useNavigation} from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';

export const BLOCK_LINKS = [
  {route: 'BlockList', icon: CalendarOff},
  {route: 'HolidayList', icon: Flag},
] as const;

export function BlockLinks(): ReactNode {
  const {t} = useTranslation('availability');
  const navigation = useNavigation();

  return (
    <ListGroup>
      {BLOCK_LINKS.map(({route, icon}) => (
        <ListRow
          key={route}
          leading={<IconTile icon={icon} />}
          title={t(`menu.${route}.label`)}
          subtitle={t(`menu.${route}.description`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </ListGroup>
  );
}
