import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

export const useScreenStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.sectionGap,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
}));
