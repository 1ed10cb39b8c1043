import { createStyles } from './createStyles';

/** The outlined box that text fields, selects and other form controls share. */
export const useFieldBoxStyles = createStyles(({ colors, radii, sizes }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand, boxShadow: `0px 0px 0px 3px ${colors.brandTint}` },
  invalid: { borderColor: colors.danger, boxShadow: 'none' },
  readOnly: { backgroundColor: colors.surfaceMuted },
}));
