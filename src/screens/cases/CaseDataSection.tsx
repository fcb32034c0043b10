import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CaseDetail} from '../../api/generated/client';
import {SectionHeader} from '../../components/SectionHeader';
import {ValueList} from '../../components/ValueList';
import {useDateFormatter} from '../../hooks/useDateFormatter';

export function CaseDataSection({caseFile}: {caseFile: CaseDetail}): ReactNode {
  const {t} = useTranslation(['cases', 'profile']);
  const {formatDayAndMonth} = useDateFormatter();
  const {practiceArea, docketNumber, court, opposingParty, createdAt} =
    caseFile;

  return (
    <>
      <SectionHeader title={t('detail.dataTitle')} />
      <ValueList
        items={[
          {
            label: t('fields.practiceArea'),
            value: practiceArea && t(`profile:practiceAreas.${practiceArea}`),
          },
          {label: t('fields.docketNumber'), value: docketNumber},
          {label: t('fields.court'), value: court},
          {label: t('fields.opposingParty'), value: opposingParty},
          {label: t('fields.createdAt'), value: formatDayAndMonth(createdAt)},
        ]}
      />
    </>
  );
}
