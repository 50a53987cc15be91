export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 8, md: 14, lg: 20, xl: 24, pill: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TARGET = 44;

/** Full width on a phone, and centred on anything wider. */
export const column = { width: '100%', maxWidth: 560, alignSelf: 'center' } as const;

export const GUTTER = 20;
