import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClientDetail} from '../../api/generated/client';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/FormScreen';
import {FormSkeleton} from '../../components/FormSkeleton';
import {showToast} from '../../components/showToast';
import {useUpdateClient} from '../../hooks/resources/clients';
import {useRecordForm} from '../../hooks/useRecordForm';
import type {AppScreenProps} from '../../types/navigation';
import {formatNationalPhone} from '../../utils/phone';
import {ClientFields} from './ClientFields';
import {ClientLoader} from './ClientLoader';
import {clientSchema} from './clientSchema';

export function EditClientScreen({
  route,
}: AppScreenProps<'EditClient'>): ReactNode {
  const {t} = useTranslation('clients');
  return (
    <ClientLoader
      clientId={route.params.clientId}
      title={t('edit.title')}
      skeleton={<FormSkeleton fieldCounts={[4]} />}>
      {client => <EditClientForm client={client} />}
    </ClientLoader>
  );
}

function EditClientForm({client}: {client: ClientDetail}): ReactNode {
  const {t} = useTranslation(['clients', 'common']);
  const navigation = useNavigation();
  const form = useRecordForm({
    schema: clientSchema,
    version: client.version,
    values: {
      fullName: client.fullName,
      phone: client.phone ? formatNationalPhone(client.phone) : '',
      email: client.email ?? '',
      city: client.city ?? '',
    },
    onSubmit: useUpdateClient(client.id).mutateAsync,
    onSuccess: () => {
      showToast(t('edit.success'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('edit.title')}
      form={form}
      submitLabel={t('common:actions.saveChanges')}>
      <Card>
        <ClientFields form={form} />
      </Card>
      {client.isFromDirectory && (
        <Banner
          tone="neutral"
          icon={Info}
          message={t('edit.directoryNotice')}
        />
      )}
    </FormScreen>
  );
}
