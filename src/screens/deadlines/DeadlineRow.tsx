import {useNavigation} from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type {ReactNode} from 'react';
import type {DeadlineItem} from '../../api/generated/client';
import {IconTile} from '../../components/IconTile';
import {TaggedRow} from '../../components/TaggedRow';
import {useDeadlineLabels} from './useDeadlineLabels';

interface DeadlineRowProps {
  deadline: DeadlineItem;
  detail?: string;
}

export function DeadlineRow({deadline, detail}: DeadlineRowProps): ReactNode {
  const navigation = useNavigation();
  const {tag, shortDueLabel} = useDeadlineLabels(deadline);

  return (
    <TaggedRow
      leading={
        <IconTile
          icon={AlarmClock}
          tone={deadline.completedAt ? 'neutral' : 'danger'}
        />
      }
      title={deadline.title}
      subtitle={shortDueLabel}
      detail={detail}
      tag={tag}
      onPress={() =>
        navigation.navigate('DeadlineDetail', {deadlineId: deadline.id})
      }
    />
  );
}
