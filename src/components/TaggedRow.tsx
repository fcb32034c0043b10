import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../theme';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Tag, type TagProps} from './Tag';

interface TaggedRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** One further line, truncated to the row's width. */
  detail?: string;
  /** Replaces the chevron. */
  tag?: TagProps;
  onPress: () => void;
}

const MIN_TEXT_WIDTH = 156;

/** A list row with a status tag, which moves below the text on a narrow screen or with large text. */
export function TaggedRow({
  leading,
  title,
  subtitle,
  detail,
  tag,
  onPress,
}: TaggedRowProps): ReactNode {
  const {fontScale} = useWindowDimensions();

  return (
    <AppPressable onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={styles.summary}>
          <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          </View>
          {tag && <Tag {...tag} />}
        </View>
        {detail ? (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {!tag && <Icon icon={ChevronRight} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  content: {flex: 1, gap: 2},
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: {flexGrow: 1, flexShrink: 1},
});
