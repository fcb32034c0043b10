import {useNavigation} from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CaseListItem} from '../../api/generated/client';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {IconLabel} from '../../components/IconLabel';
import {IconTile} from '../../components/IconTile';
import {Tag} from '../../components/Tag';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/text';

export const CaseCard = memo(function CaseCardContent({
  caseFile,
}: {
  caseFile: CaseListItem;
}): ReactNode {
  const {t} = useTranslation('cases');
  const navigation = useNavigation();
  const {formatDateTime} = useDateFormatter();
  const {id, title, status, clientName, docketNumber, nextAppointmentAt} =
    caseFile;
  const isOpen = status === 'open';

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('CaseDetail', {caseId: id})}>
      <View style={styles.summary}>
        <IconTile
          icon={isOpen ? FolderOpen : FolderCheck}
          tone={isOpen ? 'primary' : 'neutral'}
        />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="strong" numberOfLines={3}>
              {title}
            </AppText>
            <Tag
              label={t(`status.${status}`)}
              tone={isOpen ? 'success' : 'neutral'}
            />
          </View>
          <AppText variant="caption" color="textMuted">
            {joinDetails(
              clientName,
              docketNumber && t('docketLabel', {docketNumber}),
            )}
          </AppText>
        </View>
      </View>
      <Divider />
      <IconLabel
        icon={Calendar}
        label={
          nextAppointmentAt
            ? t('list.nextAppointment', {
                dateTime: formatDateTime(nextAppointmentAt),
              })
            : t('list.noNextAppointment')
        }
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: 10, paddingVertical: 14},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
