import {useNavigation} from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import type {ReactNode} from 'react';
import type {HearingItem} from '../../api/generated/client';
import {IconTile} from '../../components/IconTile';
import {TaggedRow} from '../../components/TaggedRow';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useClockValue} from '../../hooks/useNow';
import {capitalize} from '../../utils/text';

interface HearingRowProps {
  hearing: HearingItem;
  detail?: string;
}

export function HearingRow({hearing, detail}: HearingRowProps): ReactNode {
  const navigation = useNavigation();
  const {formatDateTime} = useDateFormatter();
  const hasEnded = useClockValue(now => Date.parse(hearing.endsAt) <= now);

  return (
    <TaggedRow
      leading={
        <IconTile icon={Gavel} tone={hasEnded ? 'neutral' : 'warning'} />
      }
      title={hearing.title}
      subtitle={capitalize(formatDateTime(hearing.startsAt))}
      detail={detail}
      onPress={() =>
        navigation.navigate('HearingDetail', {hearingId: hearing.id})
      }
    />
  );
}
