import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Balance} from '../../api/generated/client';
import {FormScreen} from '../../components/FormScreen';
import {FormSkeleton} from '../../components/FormSkeleton';
import {IconLabel} from '../../components/IconLabel';
import {ListGroup} from '../../components/ListGroup';
import {QueryScreen} from '../../components/QueryScreen';
import {showToast} from '../../components/showToast';
import {useAdapters} from '../../context/AdaptersContext';
import {useBalance} from '../../hooks/resources/balances';
import {useCreatePayment} from '../../hooks/resources/payments';
import {useAppForm} from '../../hooks/useAppForm';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {PaymentTarget} from '../../types/money';
import type {AppScreenProps} from '../../types/navigation';
import {formatCentavos} from '../../utils/money';
import {BalanceRow} from './BalanceRow';
import {getRemainingCentavos} from './balanceStatus';
import {PaymentFields} from './PaymentFields';
import {paymentSchema} from './paymentSchema';

interface RecordPaymentFormProps {
  target: PaymentTarget;
  balance: Balance;
}

export function RecordPaymentScreen({
  route: {params: target},
}: AppScreenProps<'RecordPayment'>): ReactNode {
  const {t} = useTranslation('payments');
  const query = useBalance(target);

  return (
    <QueryScreen
      title={t('record.title')}
      query={query}
      skeleton={<FormSkeleton fieldCounts={[3]} />}
      errorTitle={t('balance.errorTitle')}>
      {balance => <RecordPaymentForm target={target} balance={balance} />}
    </QueryScreen>
  );
}

function RecordPaymentForm({
  target,
  balance,
}: RecordPaymentFormProps): ReactNode {
  const {t} = useTranslation('payments');
  const navigation = useNavigation();
  const {today} = useDateFormatter();
  const [id] = useState(useAdapters().generateUuid);
  const {mutateAsync: createPayment} = useCreatePayment();
  const remainingCentavos = getRemainingCentavos(balance);
  const form = useAppForm({
    schema: paymentSchema,
    defaultValues: {
      amountCentavos:
        remainingCentavos > 0 ? formatCentavos(remainingCentavos) : '',
      paidOn: today,
      method: 'cash',
      reference: '',
    },
    onSubmit: fields => createPayment({id, ...target, ...fields}),
    onSuccess: () => {
      showToast(t('record.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('record.title')}
      form={form}
      submitLabel={t('record.submit')}>
      <ListGroup>
        <BalanceRow balance={balance} />
      </ListGroup>
      <PaymentFields control={form.control} />
      <IconLabel icon={Info} label={t('record.hint')} />
    </FormScreen>
  );
}
