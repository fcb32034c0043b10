import {useNavigation} from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Icon} from '../../components/Icon';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {useAuth} from '../../context/AuthContext';
import {useSheet} from '../../hooks/useSheet';

export function AccountActions(): ReactNode {
  const {t} = useTranslation('profile');
  const navigation = useNavigation();
  const {signOut} = useAuth();
  const signOutSheet = useSheet();

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('signOut.action')}
          leading={<Icon icon={LogOut} />}
          hasChevron={false}
          onPress={signOutSheet.open}
        />
        <ListRow
          title={t('links.deleteAccount')}
          titleColor="danger"
          leading={<Icon icon={Trash} color="danger" />}
          hasChevron={false}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <ConfirmSheet
        {...signOutSheet.props}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        onConfirm={signOut}
      />
    </>
  );
}
