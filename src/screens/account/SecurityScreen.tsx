import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {SectionHeader} from '../../components/SectionHeader';
import {StackHeader} from '../../components/StackHeader';
import type {AppScreenProps} from '../../types/navigation';
import {AppLockRow} from './AppLockRow';
import {DataExportRow} from './DataExportRow';
import {PrivacyNoticeRow} from './PrivacyNoticeRow';

export function SecurityScreen({
  navigation,
}: AppScreenProps<'Security'>): ReactNode {
  const {t} = useTranslation('account');

  return (
    <Screen header={<StackHeader title={t('security.title')} />}>
      <ScreenScrollView>
        <SectionHeader title={t('security.accessSection')} />
        <ListGroup>
          <AppLockRow />
          <ListRow
            title={t('password.title')}
            leading={<IconTile icon={KeyRound} />}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            title={t('sessions.title')}
            subtitle={t('sessions.detail')}
            leading={<IconTile icon={Smartphone} />}
            onPress={() => navigation.navigate('SessionList')}
          />
        </ListGroup>
        <SectionHeader title={t('security.dataSection')} />
        <ListGroup>
          <DataExportRow />
          <PrivacyNoticeRow />
        </ListGroup>
        <Banner
          tone="neutral"
          icon={Lock}
          message={t('security.encryptionNotice')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
