import {useNavigation} from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {LanguageRow} from './LanguageRow';

export function SettingsLinks(): ReactNode {
  const {t} = useTranslation('profile');
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        title={t('title', {ns: 'reminders'})}
        leading={<IconTile icon={AlarmClock} />}
        onPress={() => navigation.navigate('ReminderSettings')}
      />
      <ListRow
        title={t('title', {ns: 'calendarFeed'})}
        leading={<IconTile icon={CalendarSync} />}
        onPress={() => navigation.navigate('CalendarFeed')}
      />
      <ListRow
        title={t('links.security')}
        leading={<IconTile icon={ShieldCheck} />}
        onPress={() => navigation.navigate('Security')}
      />
      <LanguageRow />
    </ListGroup>
  );
}
