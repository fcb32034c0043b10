import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClientDetail} from '../../api/generated/client';
import {QueryScreen} from '../../components/QueryScreen';
import {useClient} from '../../hooks/resources/clients';

interface ClientLoaderProps {
  clientId: string;
  title: string;
  skeleton: ReactNode;
  children: (
    client: ClientDetail,
    refetch: () => Promise<unknown>,
  ) => ReactNode;
}

/** The loading, error and not-found states of every screen that needs a client. */
export function ClientLoader({
  clientId,
  children,
  ...screenProps
}: ClientLoaderProps): ReactNode {
  const {t} = useTranslation('clients');
  const query = useClient(clientId);

  return (
    <QueryScreen
      {...screenProps}
      query={query}
      errorTitle={t('detail.errorTitle')}>
      {client => children(client, query.refetch)}
    </QueryScreen>
  );
}
