export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export type Spacing = keyof typeof spacing;

export const radii = {
  control: 10,
  tile: 12,
  card: 18,
  sheet: 24,
  round: 999,
} as const;

export const dimensions = {
  controlHeight: 52,
  touchTarget: 48,
  iconTile: 40,
  avatar: 44,
} as const;

export const animation = {
  pressedScale: 0.98,
  pressedOpacity: 0.8,
  disabledOpacity: 0.5,
  fadeInMs: 260,
} as const;
