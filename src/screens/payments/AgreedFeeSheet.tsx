import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import type {Balance} from '../../api/generated/client';
import {UpdateCaseBody} from '../../api/generated/validation';
import type {SheetProps} from '../../components/BottomSheet';
import {FormMoneyField} from '../../components/form/FormMoneyField';
import {FormSheet} from '../../components/FormSheet';
import {showToast} from '../../components/showToast';
import {useUpdateAgreedFee} from '../../hooks/resources/balances';
import {useRecordForm} from '../../hooks/useRecordForm';
import {
  createMoneySchema,
  createOptionalTextSchema,
} from '../../utils/formSchemas';
import {formatCentavos} from '../../utils/money';

interface AgreedFeeSheetProps extends SheetProps {
  caseId: string;
  balance: Balance;
}

const [centavosSchema] = v.unwrap(
  UpdateCaseBody.entries.agreedFeeCentavos,
).options;
const agreedFeeSchema = v.object({
  agreedFeeCentavos: v.pipe(
    createOptionalTextSchema(v.string()),
    v.nullable(createMoneySchema(centavosSchema)),
  ),
});

export function AgreedFeeSheet({
  caseId,
  balance: {version, feeCentavos},
  ...sheetProps
}: AgreedFeeSheetProps): ReactNode {
  const {t} = useTranslation(['payments', 'common']);
  const form = useRecordForm({
    schema: agreedFeeSchema,
    version,
    values: {
      agreedFeeCentavos:
        feeCentavos === null ? '' : formatCentavos(feeCentavos),
    },
    onSubmit: useUpdateAgreedFee(caseId).mutateAsync,
    onSuccess: () => {
      sheetProps.onClose();
      showToast(t('agreedFee.saved'));
    },
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t('agreedFee.title')}
      subtitle={t('agreedFee.subtitle')}
      form={form}
      submitLabel={t('common:actions.save')}>
      <FormMoneyField
        control={form.control}
        name="agreedFeeCentavos"
        label={t('agreedFee.label')}
        hint={t('agreedFee.hint')}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
