export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export type SpacingToken = keyof typeof spacing;

export const radius = {
  small: 8,
  control: 12,
  card: 16,
  sheet: 20,
  round: 999,
} as const;

export const layout = {
  gutter: spacing.lg,
  cardPadding: spacing.md,
  touchTarget: 44,
  headerHeight: 52,
  tabBarHeight: 60,
  narrowBreakpoint: 360,
  wideBreakpoint: 700,
  contentMaxWidth: 620,
} as const;

export const durationsMs = {fast: 150, normal: 200, slow: 250} as const;

export const opacity = {pressed: 0.6, disabled: 0.45} as const;
