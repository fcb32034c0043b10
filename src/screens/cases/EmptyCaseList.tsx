import {useNavigation} from '@react-navigation/native';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useCaseSearch} from '../../hooks/resources/cases';
import type {CaseStatusFilterProps} from './CaseStatusFilter';

interface EmptyCaseListProps extends CaseStatusFilterProps {
  isSearching: boolean;
}

export function EmptyCaseList({
  status,
  onStatusChange,
  isSearching,
}: EmptyCaseListProps): ReactNode {
  const {t} = useTranslation('cases', {keyPrefix: 'empty'});
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const hasAnyCase = useCaseSearch('', null).cases.length > 0;

  if (isSearching) {
    const canWidenSearch = isOnline && status !== null;
    return (
      <EmptyState
        icon={SearchX}
        title={t('noMatchTitle')}
        message={t(isOnline ? 'noMatchMessage' : 'noMatchOfflineMessage')}
        action={
          canWidenSearch
            ? {
                label: t('searchAll'),
                variant: 'secondary',
                onPress: () => onStatusChange(null),
              }
            : undefined
        }
      />
    );
  }
  if (status === 'closed') {
    return (
      <EmptyState
        icon={FolderCheck}
        title={t('closedTitle')}
        message={t('closedMessage')}
      />
    );
  }
  if (hasAnyCase) {
    return (
      <EmptyState
        icon={FolderOpen}
        title={t('openTitle')}
        message={t('openMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={FolderOpen}
      title={t('title')}
      message={t('message')}
      action={{
        label: t('action'),
        disabled: !isOnline,
        onPress: () => navigation.navigate('NewCase'),
      }}
    />
  );
}
