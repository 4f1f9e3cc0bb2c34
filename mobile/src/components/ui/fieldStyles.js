import { themedStyles } from '../../constants/theme.js';

export const useFieldStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.tones.primary.text,
    boxShadow: `0 0 0 1px ${colors.tones.primary.text}`,
  },
  invalid: {
    borderColor: colors.tones.danger.text,
    boxShadow: `0 0 0 1px ${colors.tones.danger.text}`,
  },
  value: { flex: 1, minWidth: 0, fontSize: 16 },
  chosen: { marginVertical: spacing.md },
  // The box shows the focus, so the input inside needs no ring of its own.
  input: {
    paddingVertical: spacing.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  innerButton: { marginRight: -spacing.sm, backgroundColor: 'transparent' },
}));
