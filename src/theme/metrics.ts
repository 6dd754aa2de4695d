export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, screen: 16 } as const;

export const radii = { badge: 6, control: 10, card: 12, sheet: 20, pill: 999 } as const;

export const sizes = {
  header: 52,
  listRow: 62,
  field: 46,
  button: 48,
  chip: 32,
  touchTarget: 44,
  changeBadgeWidth: 66,
  changeBadgeHeight: 28,
  logo: 32,
  icon: 20,
  iconLarge: 22,
  iconSmall: 16,
} as const;

export const durationsMs = { transition: 180, priceFlash: 320, skeletonPulse: 900 } as const;

/** Windows narrower than this drop secondary content, such as a row's sparkline. */
export const NARROW_WINDOW_WIDTH = 375;
/** Only large text makes a window this narrow. Figures that shared a line are then stacked. */
export const VERY_NARROW_WINDOW_WIDTH = 300;
