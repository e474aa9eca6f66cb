export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radii = { row: 16, card: 28, pill: 999 };

export const sizes = { touchTarget: 44, control: 48 };
