import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ClientSummary} from '../../api/generated/client';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {ContactButtons} from '../../components/ContactButtons';
import {ListRow} from '../../components/ListRow';
import {spacing} from '../../theme';
import {formatNationalPhone} from '../../utils/phone';
import {joinDetails} from '../../utils/text';

interface ClientContactCardProps {
  client: ClientSummary;
  onPress?: () => void;
}

export function ClientContactCard({
  client: {fullName, phone, email},
  onPress,
}: ClientContactCardProps): ReactNode {
  const {t} = useTranslation('clients');
  const contactDetails = joinDetails(
    phone && formatNationalPhone(phone),
    email,
  );

  return (
    <Card>
      <View style={styles.clientRow}>
        <ListRow
          leading={<Avatar name={fullName} />}
          title={fullName}
          subtitle={contactDetails || t('detail.noContactDetails')}
          onPress={onPress}
        />
      </View>
      <ContactButtons phone={phone} email={email} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The card already pads the row.
  clientRow: {marginVertical: -spacing.md},
});
