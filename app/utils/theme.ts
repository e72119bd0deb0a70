import type { Verdict } from '@analyser/contract/schemas/enums';

export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'accent' | 'neutral';

export interface Theme {
  isDark: boolean;
  background: string;
  surface: string;
  text: string;
  textSecondary: string;
  /** On any tone's `ink` used as a fill. */
  textOnFill: string;
  primary: string;
  /** Under the checkbox's tick, which is always white. */
  tickFill: string;
  divider: string;
  outline: string;
  scrim: string;
  /** `band` is for an ink that turns muddy as a large fill. */
  tones: Record<Tone, { ink: string; tint: string; band?: { fill: string; text: string } }>;
}

export const lightTheme: Theme = {
  isDark: false,
  background: '#F5F5F5',
  surface: '#FFFFFF',
  text: '#212121',
  textSecondary: '#616161',
  textOnFill: '#FFFFFF',
  primary: '#1565C0',
  tickFill: '#1565C0',
  divider: '#E6E6E6',
  outline: '#8A8A8A',
  scrim: '#00000080',
  tones: {
    info: { ink: '#1565C0', tint: '#E3F2FD' },
    success: { ink: '#2E7D32', tint: '#E8F5E9' },
    warning: { ink: '#856404', tint: '#FFF8E1', band: { fill: '#FFC107', text: '#212121' } },
    danger: { ink: '#C62828', tint: '#FFEBEE' },
    accent: { ink: '#BF360C', tint: '#FFF3E0' },
    neutral: { ink: '#616161', tint: '#EEEEEE' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  background: '#121212',
  surface: '#1E1E1E',
  text: '#F5F5F5',
  textSecondary: '#B0B0B0',
  textOnFill: '#121212',
  primary: '#90CAF9',
  tickFill: '#1976D2',
  divider: '#333333',
  outline: '#808080',
  scrim: '#000000B3',
  tones: {
    info: { ink: '#90CAF9', tint: '#14293D' },
    success: { ink: '#81C784', tint: '#182D1B' },
    warning: { ink: '#FFD54F', tint: '#332A10' },
    danger: { ink: '#EF9A9A', tint: '#3B1B1B' },
    accent: { ink: '#FFCC80', tint: '#382512' },
    neutral: { ink: '#B0B0B0', tint: '#2C2C2C' },
  },
};

export const VERDICT_TONES: Record<Verdict, Tone> = { buy: 'success', negotiate: 'info', check_first: 'warning', pass: 'danger' };

export const spacing = { xs: 4, sm: 8, gutter: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 4, md: 8, lg: 16, xl: 24, pill: 999 } as const;

export const shadow = { low: '0 1px 2px #0000001A', medium: '0 1px 4px #0000001F', high: '0 6px 20px #00000038' } as const;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  quote: { fontSize: 14, lineHeight: 20, fontStyle: 'italic' },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;

export const TARGET_SIZE = 44;

export const thumbnail = { width: 76, height: 76, borderWidth: 1, borderRadius: radius.md } as const;

/** Keeps a phone's layout readable on a tablet or a desktop. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
