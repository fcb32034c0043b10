import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {CheckboxRow} from '../../components/CheckboxRow';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SectionHeader} from '../../components/SectionHeader';
import {StackHeader} from '../../components/StackHeader';
import {SwitchRow} from '../../components/SwitchRow';
import {Banner} from '../../components/Banner';
import {LEAD_MINUTES_OPTIONS, type LeadMinutes} from '../../reminders/settings';
import {spacing} from '../../theme';
import {toggleItem} from '../../utils/arrays';
import {NotificationPermissionBanner} from '../notifications/NotificationPermissionBanner';
import {useReminderSettings} from './useReminderSettings';

export function ReminderSettingsScreen(): ReactNode {
  const {t} = useTranslation('reminders');
  const {settings, changeSettings} = useReminderSettings();

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      {settings && (
        <ScreenScrollView>
          <NotificationPermissionBanner topic="reminders" />
          <ListGroup>
            <SwitchRow
              leading={<IconTile icon={AlarmClock} />}
              title={t('switch.title')}
              subtitle={t('switch.subtitle')}
              value={settings.isEnabled}
              onValueChange={isEnabled =>
                changeSettings({...settings, isEnabled})
              }
            />
          </ListGroup>
          {settings.isEnabled && (
            <LeadTimeOptions
              selectedMinutes={settings.leadMinutes}
              onChange={leadMinutes =>
                changeSettings({...settings, leadMinutes})
              }
            />
          )}
          <AppText variant="caption" color="textMuted" style={styles.footnote}>
            {t('footnote')}
          </AppText>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

interface LeadTimeOptionsProps {
  selectedMinutes: LeadMinutes[];
  onChange: (selectedMinutes: LeadMinutes[]) => void;
}

function LeadTimeOptions({
  selectedMinutes,
  onChange,
}: LeadTimeOptionsProps): ReactNode {
  const {t} = useTranslation('reminders');

  return (
    <>
      <SectionHeader title={t('leadTimeTitle')} />
      <ListGroup>
        {LEAD_MINUTES_OPTIONS.map(minutes => (
          <CheckboxRow
            key={minutes}
            title={t(`leadMinutes.${minutes}`)}
            isSelected={selectedMinutes.includes(minutes)}
            onPress={() => onChange(toggleItem(selectedMinutes, minutes))}
          />
        ))}
      </ListGroup>
      {selectedMinutes.length === 0 && (
        <Banner tone="warning" message={t('noLeadTime')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({footnote: {paddingHorizontal: spacing.xs}});
