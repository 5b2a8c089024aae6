const light = {
  header: '#22397A',
  'on-header': '#FFFFFF',
  'on-header-muted': '#C9D3F2',
  brand: '#22397A',
  'on-brand': '#FFFFFF',
  'brand-soft': '#E6EBFB',
  amber: '#F6B333',
  'on-amber': '#151B2B',
  warning: '#744700',
  'warning-soft': '#FFF0D0',
  success: '#15652F',
  'success-soft': '#DFF3E5',
  danger: '#B3261E',
  'danger-soft': '#FCE9E7',
  background: '#F3F5F9',
  card: '#FFFFFF',
  foreground: '#151B2B',
  muted: '#566078',
  'muted-soft': '#EBEEF4',
  divider: '#DDE2EC',
  outline: '#8891A7',
  scrim: '#0B102099',
};

export type Color = keyof typeof light;

const dark: Record<Color, string> = {
  ...light,
  header: '#1A2A5C',
  brand: '#AFC1FA',
  'on-brand': '#111A36',
  'brand-soft': '#25325A',
  warning: '#FAD081',
  'warning-soft': '#40310F',
  success: '#88DCA3',
  'success-soft': '#163A25',
  danger: '#FFB0A8',
  'danger-soft': '#4A1E1C',
  background: '#0E1320',
  card: '#1A2133',
  foreground: '#EEF1F8',
  muted: '#A7B0C6',
  'muted-soft': '#293146',
  divider: '#2E374E',
  outline: '#6B7692',
  scrim: '#000000B3',
};

export const PALETTES = {light, dark};

/** Each value is the file name (Android) and the PostScript name (iOS). */
export const FONTS = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};
