export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, control: 16, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, buttonShadow: 4 } as const;

/** Animation durations in milliseconds. */
export const durations = { press: 90, enter: 200, sheet: 260, emphasis: 600 } as const;
