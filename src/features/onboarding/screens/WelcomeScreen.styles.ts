import { StyleSheet } from 'react-native';

import {
  colors,
  illustrationColors,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../../theme/tokens';

const PANEL_OVERLAP = 24;

export const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingBottom: PANEL_OVERLAP + spacing.lg,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  panel: {
    gap: 10,
    marginTop: -PANEL_OVERLAP,
    padding: 20,
    borderTopLeftRadius: PANEL_OVERLAP,
    borderTopRightRadius: PANEL_OVERLAP,
    backgroundColor: colors.card,
  },
  guide: {
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingBottom: spacing.xs,
    backgroundColor: colors.inset,
  },
  guideLink: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.sm,
  },
  statusBarBacking: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: illustrationColors.skyTop,
  },
});
