import {useNavigation} from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Handshake from 'lucide-react-native/icons/handshake';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentListItem} from '../../api/generated/client';
import {ActionSheet, type SheetAction} from '../../components/ActionSheet';
import {IconButton} from '../../components/IconButton';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useSheet} from '../../hooks/useSheet';
import {LinkCaseSheet} from './LinkCaseSheet';
import {useAppointmentLabel} from './useAppointmentLabel';

export function AppointmentMenu({
  appointment,
}: {
  appointment: AppointmentListItem;
}): ReactNode {
  const {t} = useTranslation(['appointments', 'common']);
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const menuSheet = useSheet();
  const caseSheet = useSheet();
  const subtitle = useAppointmentLabel(appointment);
  const routeParams = {appointmentId: appointment.id};

  const actions: SheetAction[] = [
    {
      label: t(appointment.caseId ? 'case.menuAction' : 'case.sheetTitle'),
      icon: FolderInput,
      onPress: caseSheet.open,
    },
    {
      label: t('report.title'),
      icon: Flag,
      isDestructive: true,
      onPress: () => navigation.navigate('ReportClient', routeParams),
    },
  ];
  if (appointment.status === 'pending') {
    actions.unshift({
      label: t('move.menuAction'),
      description: t('move.menuDescription'),
      icon: Handshake,
      onPress: () => navigation.navigate('MoveAppointment', routeParams),
    });
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        variant="header"
        label={t('common:actions.moreOptions')}
        onPress={menuSheet.open}
      />
      <ActionSheet
        {...menuSheet.props}
        title={t('common:actions.moreOptions')}
        subtitle={subtitle}
        actions={actions.map(action => ({...action, disabled: !isOnline}))}
      />
      <LinkCaseSheet {...caseSheet.props} appointment={appointment} />
    </>
  );
}
