import {useNavigation} from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentDetail} from '../../api/generated/client';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useSheet} from '../../hooks/useSheet';
import {LinkCaseSheet} from './LinkCaseSheet';

/** Opens the appointment's case, or offers to link one. */
export function CaseLinkCard({
  appointment,
}: {
  appointment: AppointmentDetail;
}): ReactNode {
  const {t} = useTranslation('appointments', {keyPrefix: 'case'});
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const sheet = useSheet();
  const {caseFile} = appointment;

  return (
    <>
      <ListGroup>
        {caseFile ? (
          <ListRow
            leading={<IconTile icon={FolderOpen} />}
            title={caseFile.title}
            subtitle={t(`status.${caseFile.status}`)}
            onPress={() =>
              navigation.navigate('CaseDetail', {caseId: caseFile.id})
            }
          />
        ) : (
          <ListRow
            leading={<IconTile icon={FolderPlus} tone="neutral" />}
            title={t('none')}
            subtitle={t('linkHint')}
            disabled={!isOnline}
            onPress={sheet.open}
          />
        )}
      </ListGroup>
      <LinkCaseSheet {...sheet.props} appointment={appointment} />
    </>
  );
}
