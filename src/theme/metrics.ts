export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { badge: 6, tile: 10, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 50, chip: 36, tabBar: 64 } as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;
