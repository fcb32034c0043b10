import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CaseDetail} from '../../api/generated/client';
import {QueryScreen} from '../../components/QueryScreen';
import {useCase} from '../../hooks/resources/cases';

interface CaseLoaderProps {
  caseId: string;
  title: string;
  skeleton: ReactNode;
  children: (
    caseFile: CaseDetail,
    refetch: () => Promise<unknown>,
  ) => ReactNode;
}

/** The loading, error and not-found states of every screen that needs a case. */
export function CaseLoader({
  caseId,
  children,
  ...screenProps
}: CaseLoaderProps): ReactNode {
  const {t} = useTranslation('cases');
  const query = useCase(caseId);

  return (
    <QueryScreen
      {...screenProps}
      query={query}
      errorTitle={t('detail.errorTitle')}>
      {caseFile => children(caseFile, query.refetch)}
    </QueryScreen>
  );
}
