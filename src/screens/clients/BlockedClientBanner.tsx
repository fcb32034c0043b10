import Ban from 'lucide-react-native/icons/ban';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClientSummary} from '../../api/generated/client';
import {Banner} from '../../components/Banner';
import {showToast} from '../../components/showToast';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useUpdateClient} from '../../hooks/resources/clients';

/** Says that a report stopped the client's directory bookings, and allows them again. */
export function BlockedClientBanner({
  client,
}: {
  client: ClientSummary;
}): ReactNode {
  const {t} = useTranslation('clients', {keyPrefix: 'blocked'});
  const {isOnline} = useConnectivity();
  const update = useUpdateClient(client.id, {isErrorInline: false});

  function allowBookings(): void {
    update.mutate(
      {version: client.version, isBlocked: false},
      {onSuccess: () => showToast(t('success'))},
    );
  }

  if (!client.isBlocked) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={Ban}
      title={t('title')}
      message={t('message')}
      action={{
        label: t('allow'),
        disabled: !isOnline || update.isPending,
        onPress: allowBookings,
      }}
    />
  );
}
