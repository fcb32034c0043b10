import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type {ReactNode} from 'react';
import type {Block} from '../../api/generated/client';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {joinDetails} from '../../utils/text';
import {useBlockRangeLabel} from './useBlockRangeLabel';

interface BlockRowProps {
  block: Block;
  onPress?: () => void;
}

export function BlockRow({block, onPress}: BlockRowProps): ReactNode {
  const getRangeLabel = useBlockRangeLabel();
  const {dates, times} = getRangeLabel(block);
  return (
    <ListRow
      leading={<IconTile icon={CalendarOff} tone="neutral" />}
      title={dates}
      subtitle={joinDetails(times, block.reason)}
      onPress={onPress}
    />
  );
}
