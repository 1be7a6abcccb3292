export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = {
  bar: 6,
  badge: 8,
  tile: 12,
  field: 16,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, pill: 36, field: 52, button: 56, header: 56 } as const;

export const motion = { pressMs: 100, entryMs: 250, countUpMs: 900, pressScale: 0.97 } as const;
