import {useNavigation} from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type {ReactNode} from 'react';
import type {DeadlineItem, HearingItem} from '../../api/generated/client';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';

/** Opens the case of `record`, or returns to it when it is already in the stack. */
export function ParentCaseRow({
  record,
}: {
  record: HearingItem | DeadlineItem;
}): ReactNode {
  const navigation = useNavigation();
  const {caseId, caseTitle, clientName} = record;

  return (
    <ListRow
      leading={<IconTile icon={FolderOpen} />}
      title={caseTitle}
      subtitle={clientName}
      onPress={() => navigation.navigate('CaseDetail', {caseId}, {pop: true})}
    />
  );
}
