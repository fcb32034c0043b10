import Merge from 'lucide-react-native/icons/merge';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {ActionSheet} from '../../components/ActionSheet';
import {AppText} from '../../components/AppText';
import type {SheetProps} from '../../components/BottomSheet';
import {useConnectivity} from '../../context/ConnectivityContext';
import {makeStyles, radius, spacing} from '../../theme';

interface NotesConflictSheetProps extends SheetProps {
  savedNotes: string;
  onMerge: () => void;
  onOverwrite: () => void;
}

/** Shows the notes that another device saved, and asks what to keep. */
export function NotesConflictSheet({
  savedNotes,
  onMerge,
  onOverwrite,
  ...sheetProps
}: NotesConflictSheetProps): ReactNode {
  const styles = useStyles();
  const {t} = useTranslation('cases', {keyPrefix: 'notesConflict'});
  const {isOnline} = useConnectivity();

  return (
    <ActionSheet
      {...sheetProps}
      title={t('title')}
      subtitle={t('subtitle')}
      actions={[
        {
          icon: Merge,
          label: t('merge'),
          description: t('mergeHint'),
          disabled: !isOnline,
          onPress: onMerge,
        },
        {
          icon: PencilLine,
          label: t('overwrite'),
          description: t('overwriteHint'),
          isDestructive: true,
          disabled: !isOnline,
          onPress: onOverwrite,
        },
      ]}>
      <ScrollView
        nestedScrollEnabled
        tabIndex={0}
        style={styles.savedNotes}
        contentContainerStyle={styles.savedNotesContent}>
        <AppText selectable color={savedNotes ? 'text' : 'textMuted'}>
          {savedNotes || t('emptyNotes')}
        </AppText>
      </ScrollView>
    </ActionSheet>
  );
}

const useStyles = makeStyles(colors => ({
  savedNotes: {
    maxHeight: 220,
    borderRadius: radius.control,
    backgroundColor: colors.neutralSoft,
  },
  savedNotesContent: {padding: spacing.md},
}));
