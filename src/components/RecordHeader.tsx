import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useConnectivity} from '../context/ConnectivityContext';
import {spacing} from '../theme';
import {HeaderText} from './HeaderText';
import {IconButton} from './IconButton';
import {StackHeader} from './StackHeader';
import {Tag} from './Tag';

interface RecordHeaderProps {
  /** The kind of record, such as "Case". */
  title: string;
  name: string;
  caption: string;
  status?: string;
  editLabel: string;
  onEdit: () => void;
}

/** A longer name uses smaller type, because the header does not scroll. */
const MAX_HEADING_LENGTH = 50;

/** The header of a named, editable record. */
export function RecordHeader({
  title,
  name,
  caption,
  status,
  editLabel,
  onEdit,
}: RecordHeaderProps): ReactNode {
  const {isOnline} = useConnectivity();

  return (
    <StackHeader
      title={title}
      actions={
        <IconButton
          icon={Pencil}
          variant="header"
          label={editLabel}
          disabled={!isOnline}
          onPress={onEdit}
        />
      }>
      <View style={styles.summary}>
        <View style={styles.nameRow}>
          <HeaderText
            role="heading"
            variant={name.length > MAX_HEADING_LENGTH ? 'strong' : 'heading'}
            style={styles.name}>
            {name}
          </HeaderText>
          {status ? (
            <View style={styles.status}>
              <Tag tone="header" label={status} />
            </View>
          ) : null}
        </View>
        {caption ? (
          <HeaderText
            selectable
            variant="label"
            weight="regular"
            numberOfLines={2}>
            {caption}
          </HeaderText>
        ) : null}
      </View>
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.xs},
  nameRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
  },
  name: {flex: 1},
  // Centers the tag on the name's first line.
  status: {paddingTop: 2},
});
