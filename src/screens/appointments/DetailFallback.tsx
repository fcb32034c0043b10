import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {ListSkeleton} from '../../components/ListSkeleton';

interface DetailFallbackProps {
  error: Error | null;
  onRetry: () => void;
}

/** Replaces the sections that a list item cannot fill, while they load or after they fail. */
export function DetailFallback({
  error,
  onRetry,
}: DetailFallbackProps): ReactNode {
  const {t} = useTranslation(['appointments', 'common']);

  if (!error) {
    return <ListSkeleton rowCount={2} isPadded={false} />;
  }
  return (
    <Banner
      tone="neutral"
      message={t('history.unavailable')}
      action={{label: t('common:actions.retry'), onPress: () => onRetry()}}
    />
  );
}
