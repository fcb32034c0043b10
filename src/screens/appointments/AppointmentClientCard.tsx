import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {ContactButtons} from '../../components/ContactButtons';
import {ListRow} from '../../components/ListRow';
import type {Appointment} from '../../hooks/resources/appointments';
import {spacing} from '../../theme';
import {formatNationalPhone} from '../../utils/phone';
import {joinDetails} from '../../utils/text';
import {useReminderMessage} from './useReminderMessage';

export function AppointmentClientCard({
  appointment,
}: {
  appointment: Appointment;
}): ReactNode {
  const {t} = useTranslation('appointments');
  const navigation = useNavigation();
  const reminderMessage = useReminderMessage(appointment);
  const {client, clientNote} = appointment;

  return (
    <Card>
      <View style={styles.clientRow}>
        <ListRow
          leading={<Avatar name={client.fullName} />}
          title={client.fullName}
          subtitle={joinDetails(
            client.phone ? formatNationalPhone(client.phone) : client.email,
            client.city,
          )}
          onPress={() =>
            navigation.navigate('ClientDetail', {clientId: client.id})
          }
        />
      </View>
      {clientNote ? (
        <AppText selectable color="textMuted">
          {t('detail.quotation', {text: clientNote})}
        </AppText>
      ) : null}
      <ContactButtons
        phone={client.phone}
        email={client.email}
        message={reminderMessage}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The card already pads the row.
  clientRow: {marginVertical: -spacing.md},
});
