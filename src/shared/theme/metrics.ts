export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24} as const;

export const sizes = {
  touchTarget: 48,
  header: 56,
  row: 52,
  radius: 8,
  radiusSmall: 4,
  border: 2,
  shadowOffset: 4,
} as const;

export const durationsMs = {fast: 120, normal: 200, slow: 300} as const;
