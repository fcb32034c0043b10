import Scale from 'lucide-react-native/icons/scale';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {OpposingCase} from '../../api/generated/client';
import {Banner} from '../../components/Banner';

/** Warns that a client's name matches the opposing party of `cases`. */
export function OpposingCasesBanner({
  cases,
}: {
  cases: OpposingCase[];
}): ReactNode {
  const {t} = useTranslation('clients', {keyPrefix: 'opposingCases'});

  if (cases.length === 0) {
    return null;
  }
  const sentences = cases.map(({opposingParty, title, clientName}) =>
    t('match', {opposingParty, title, clientName}),
  );
  return (
    <Banner
      tone="warning"
      icon={Scale}
      title={t('title')}
      message={sentences.join(' ')}
    />
  );
}
