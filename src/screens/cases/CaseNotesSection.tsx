import {useNavigation} from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {CaseDetail} from '../../api/generated/client';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {TextLink} from '../../components/TextLink';
import {useConnectivity} from '../../context/ConnectivityContext';
import {spacing} from '../../theme';
import {hasUnsavedText} from './notesDrafts';
import {useStoredNotesDraft} from './useStoredNotesDraft';

const COLLAPSED_LINE_COUNT = 8;
/** More characters than `COLLAPSED_LINE_COUNT` lines hold on the widest phone. */
const COLLAPSIBLE_LENGTH = 480;

export function CaseNotesSection({
  caseFile: {id: caseId, notes},
}: {
  caseFile: CaseDetail;
}): ReactNode {
  const {t} = useTranslation(['cases', 'common']);
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const draft = useStoredNotesDraft(caseId);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    notes.length > COLLAPSIBLE_LENGTH ||
    notes.split('\n').length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isCollapsible && !isExpanded;
  const openEditor = (): void => navigation.navigate('CaseNotes', {caseId});

  return (
    <>
      <SectionHeader
        title={t('notes.title')}
        action={{
          label: t('common:actions.edit'),
          'aria-label': t('notes.edit'),
          disabled: !isOnline,
          onPress: openEditor,
        }}
      />
      {draft && hasUnsavedText(draft, notes) && (
        <Banner
          tone="warning"
          icon={PencilLine}
          message={t('notes.draftMessage')}
          action={{label: t('notes.resumeDraft'), onPress: openEditor}}
        />
      )}
      <Card>
        <AppText
          selectable={!isCollapsed}
          color={notes ? 'text' : 'textMuted'}
          numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
          {notes || t('notes.empty')}
        </AppText>
        {isCollapsible && (
          <TextLink
            label={t(isExpanded ? 'notes.collapse' : 'notes.expand')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {alignSelf: 'flex-start', marginVertical: -spacing.md},
});
