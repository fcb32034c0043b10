import {makeStyles, radius, sizes, spacing} from '../../theme';

/** The bordered box that text fields and picker fields share. */
export const useInputBoxStyles = makeStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.input,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.danger},
  readOnly: {backgroundColor: colors.neutralSoft},
}));
