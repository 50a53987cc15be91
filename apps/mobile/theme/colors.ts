export const colors = {
  ground: '#0A1215',
  glowAccent: '#12805C',
  glowViolet: '#3A3F9E',
  sheet: '#12211F',
  scrim: 'rgba(3, 8, 9, 0.68)',
  bar: '#0B1417',
  surface: 'rgba(255, 255, 255, 0.06)',
  track: 'rgba(255, 255, 255, 0.14)',
  hairline: 'rgba(255, 255, 255, 0.1)',
  edge: 'rgba(255, 255, 255, 0.18)',

  text: '#F4F8F6',
  muted: '#B4C4BF',
  placeholder: '#93A5A0',
  onAccent: '#04170F',

  accent: '#4AE8AC',
  accentText: '#7CF5C5',
  accentWash: 'rgba(46, 214, 152, 0.16)',
  warning: '#FFC97E',
  warningWash: 'rgba(251, 176, 80, 0.1)',
  warningEdge: 'rgba(251, 176, 80, 0.45)',
  danger: '#FFA3AB',
  dangerWash: 'rgba(255, 110, 125, 0.12)',
  dangerEdge: 'rgba(255, 130, 143, 0.5)',

  // For a drawing of a bill or a certificate.
  paper: '#F4F6F2',
  paperText: '#17211D',
  paperMuted: '#55625C',
  paperRule: '#D3D9D3',
  paperMark: '#C9F7E1',
  paperMarkEdge: '#0E9F68',
} as const;

export const scopeColors = { 1: '#F9B256', 2: '#6BA9F9', 3: '#A794FF' } as const;

export const gradients = {
  accent: ['#5CF2B8', '#19C98B'],
  1: ['#FFD08A', '#F5A03A'],
  2: ['#8FC5FF', '#4A90F0'],
  3: ['#C6B8FF', '#8F7BFF'],
  neutral: ['#DCE6E2', '#A3B4AE'],
  panel: ['rgba(255, 255, 255, 0.09)', 'rgba(255, 255, 255, 0.04)'],
  hero: ['rgba(32, 206, 145, 0.2)', 'rgba(255, 255, 255, 0.05)'],
} as const;

export const shadows = {
  accent: '0 6px 20px rgba(32, 206, 145, 0.32)',
  floating: '0 8px 28px rgba(0, 0, 0, 0.5)',
} as const;

/** The colours that text and icons may take. */
export const tones = {
  plain: colors.text,
  muted: colors.muted,
  accent: colors.accentText,
  warning: colors.warning,
  danger: colors.danger,
  onAccent: colors.onAccent,
  paper: colors.paperText,
  paperMuted: colors.paperMuted,
} as const;
export type Tone = keyof typeof tones;

/** A tinted box for each kind of message. */
export const washes = {
  muted: { backgroundColor: colors.surface, borderColor: colors.edge },
  accent: { backgroundColor: colors.accentWash, borderColor: colors.accent },
  warning: { backgroundColor: colors.warningWash, borderColor: colors.warningEdge },
  danger: { backgroundColor: colors.dangerWash, borderColor: colors.dangerEdge },
} as const;
export type Wash = keyof typeof washes;
