import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {TextLink, type TextLinkProps} from './TextLink';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: TextLinkProps;
  /** `card` drops the padding that a header between cards needs. */
  placement?: 'screen' | 'card';
}

export function SectionHeader({
  title,
  caption,
  action,
  placement = 'screen',
}: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.row, placement === 'screen' && styles.padded]}>
      <AppText role="heading" variant="strong" weight="bold">
        {title}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      ) : null}
      {action && <TextLink style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  padded: {paddingTop: spacing.xs, paddingHorizontal: spacing.xs},
  // The negative margin keeps the 44 pt target from making the header taller.
  action: {marginVertical: -spacing.md, justifyContent: 'flex-end'},
});
