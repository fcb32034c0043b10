import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {BottomSheet, type SheetProps} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {showToast} from '../../components/showToast';
import {SkeletonBlock} from '../../components/Skeleton';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useBlock, useDeleteBlock} from '../../hooks/resources/blocks';
import {translateError} from '../../i18n/errorMessages';
import {BlockRow} from './BlockRow';

interface BlockSheetProps extends SheetProps {
  blockId: string;
}

const ROW_HEIGHT = 64;

/** Shows a block's whole range and removes it. */
export function BlockSheet({
  blockId,
  ...sheetProps
}: BlockSheetProps): ReactNode {
  const {t} = useTranslation('blocks');
  const {isOnline} = useConnectivity();
  const query = useBlock(blockId, {isEnabled: sheetProps.isVisible});
  const deletion = useDeleteBlock();
  const block = query.data;
  const error = block ? deletion.error : query.error;

  function removeBlock(): void {
    deletion.mutate(blockId, {
      onSuccess: () => {
        sheetProps.onClose();
        showToast(t('sheet.removed'));
      },
    });
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('sheet.title')}
      subtitle={t('sheet.subtitle')}
      onHidden={deletion.reset}
      footer={
        <Button
          variant="dangerSoft"
          icon={Trash2}
          label={t('sheet.remove')}
          isLoading={deletion.isPending}
          disabled={!isOnline || !block}
          onPress={removeBlock}
        />
      }>
      {block && <BlockRow block={block} />}
      {query.isPending && <SkeletonBlock height={ROW_HEIGHT} />}
      {error && <Banner tone="danger" message={translateError(error)} />}
    </BottomSheet>
  );
}
