import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {HearingItem} from '../../api/generated/client';
import {FormSkeleton} from '../../components/FormSkeleton';
import {QueryScreen} from '../../components/QueryScreen';
import {useHearing} from '../../hooks/resources/hearings';

interface HearingFormLoaderProps {
  hearingId: string;
  title: string;
  children: (hearing: HearingItem) => ReactNode;
}

export function HearingFormLoader({
  hearingId,
  ...screenProps
}: HearingFormLoaderProps): ReactNode {
  const {t} = useTranslation('hearings');
  const query = useHearing(hearingId);

  return (
    <QueryScreen
      {...screenProps}
      query={query}
      skeleton={<FormSkeleton fieldCounts={[3]} />}
      errorTitle={t('detail.errorTitle')}
    />
  );
}
