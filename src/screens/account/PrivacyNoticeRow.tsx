import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useOpenPrivacyNotice} from '../../hooks/useOpenPrivacyNotice';

export function PrivacyNoticeRow(): ReactNode {
  const {t} = useTranslation('account');
  const openPrivacyNotice = useOpenPrivacyNotice();

  return (
    <ListRow
      role="link"
      title={t('privacyNotice')}
      subtitle={t('security.privacyNoticeDetail')}
      leading={<IconTile icon={FileText} />}
      trailing={<Icon icon={ExternalLink} />}
      hasChevron={false}
      onPress={openPrivacyNotice}
    />
  );
}
