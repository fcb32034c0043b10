import Scale from 'lucide-react-native/icons/scale';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConflictingClient} from '../../api/generated/client';
import {Banner} from '../../components/Banner';

/** Warns that a case's opposing party matches the name of `clients`. */
export function ConflictingClientsBanner({
  clients,
}: {
  clients: ConflictingClient[];
}): ReactNode {
  const {t} = useTranslation(['cases', 'clients']);

  if (clients.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Scale}
      title={t('clients:opposingCases.title')}
      message={t('conflictingClients', {
        count: clients.length,
        names: clients.map(({fullName}) => fullName).join('; '),
      })}
    />
  );
}
