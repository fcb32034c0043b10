import type {ReactNode} from 'react';
import {useSheet} from '../../hooks/useSheet';
import {AgreedFeeSheet} from './AgreedFeeSheet';
import {BalanceRow} from './BalanceRow';
import {FeesSection} from './FeesSection';

export function CaseFeesSection({caseId}: {caseId: string}): ReactNode {
  const sheet = useSheet();
  return (
    <FeesSection
      target={{caseId}}
      renderSummary={balance => (
        <>
          <BalanceRow balance={balance} onPress={sheet.open} />
          <AgreedFeeSheet {...sheet.props} caseId={caseId} balance={balance} />
        </>
      )}
    />
  );
}
