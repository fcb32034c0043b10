import Download from 'lucide-react-native/icons/download';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useAppTheme} from '../../context/AppThemeContext';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useDataExport} from '../../hooks/resources/exports';
import {useDateFormatter} from '../../hooks/useDateFormatter';

export function DataExportRow(): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'export'});
  const {colors} = useAppTheme();
  const {isOnline} = useConnectivity();
  const {today} = useDateFormatter();
  const {mutate: shareDataExport, isPending} = useDataExport();

  return (
    <ListRow
      title={t('title')}
      subtitle={t('detail')}
      leading={<IconTile icon={Download} />}
      trailing={
        isPending && (
          <ActivityIndicator aria-hidden color={colors.primaryText} />
        )
      }
      hasChevron={false}
      aria-busy={isPending}
      disabled={!isOnline || isPending}
      onPress={() => shareDataExport(`foja-${today}.json`)}
    />
  );
}
