import Pencil from 'lucide-react-native/icons/pencil';
import Video from 'lucide-react-native/icons/video';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AppointmentDetail} from '../../api/generated/client';
import {modeIcons} from '../../components/AppointmentCard';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useSheet} from '../../hooks/useSheet';
import {sizes, spacing} from '../../theme';
import {LocationSheet} from './LocationSheet';

/** The address or video link, which the lawyer can override for this appointment. */
export function LocationCard({
  appointment,
}: {
  appointment: AppointmentDetail;
}): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'location'});
  const {isOnline} = useConnectivity();
  const openUrl = useOpenUrl();
  const sheet = useSheet();
  const {mode, location} = appointment;

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={modeIcons[mode]} />}
        title={t(`${mode}.title`)}
        subtitle={location ?? t(`${mode}.missing`)}
        trailing={isOnline && <Icon icon={Pencil} size={sizes.iconMedium} />}
        hasChevron={false}
        // `disabled` would dim the address, which must stay readable offline.
        onPress={isOnline ? sheet.open : undefined}
      />
      {mode === 'video' && location !== null && (
        <Button
          variant="secondary"
          size="compact"
          icon={Video}
          label={t('join')}
          onPress={() => openUrl(location)}
          style={styles.joinButton}
        />
      )}
      <LocationSheet {...sheet.props} appointment={appointment} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: 0},
  joinButton: {marginBottom: spacing.lg},
});
