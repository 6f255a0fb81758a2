export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { input: 12, row: 16, button: 20, card: 24, round: 999 } as const;

export const sizes = { target: 44, input: 52, button: 54, header: 60, widestSheet: 480 } as const;
