import type {ReactNode} from 'react';
import {
  AppPressable,
  type AppPressableProps,
} from '../../components/AppPressable';
import {AppText} from '../../components/AppText';
import {makeStyles, radius, spacing, type ColorName} from '../../theme';

export type SlotAppearance =
  'outlined' | 'filled' | 'muted' | 'highlighted' | 'dashed';

interface SlotBoxProps extends Omit<AppPressableProps, 'children' | 'style'> {
  label: string;
  caption?: string;
  appearance: SlotAppearance;
}

export const SLOT_HEIGHT = 46;

const textColors: Record<SlotAppearance, ColorName> = {
  outlined: 'primaryText',
  filled: 'onPrimary',
  muted: 'textMuted',
  highlighted: 'warning',
  dashed: 'textMuted',
};

export function SlotBox({
  label,
  caption,
  appearance,
  ...pressableProps
}: SlotBoxProps): ReactNode {
  const styles = useSlotStyles();
  const color = textColors[appearance];

  return (
    <AppPressable style={[styles.box, styles[appearance]]} {...pressableProps}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      {caption ? (
        <AppText variant="tag" weight="regular" color={color} numberOfLines={1}>
          {caption}
        </AppText>
      ) : null}
    </AppPressable>
  );
}

export const useSlotStyles = makeStyles(colors => ({
  box: {
    flexGrow: 1,
    minHeight: SLOT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.slot,
  },
  outlined: {borderWidth: 1, borderColor: colors.accent},
  filled: {backgroundColor: colors.primary},
  muted: {backgroundColor: colors.neutralSoft},
  highlighted: {backgroundColor: colors.warningSoft},
  dashed: {borderWidth: 1, borderStyle: 'dashed', borderColor: colors.control},
}));
