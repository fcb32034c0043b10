export const lightPalette = {
  header: '#007B8E',
  onHeader: '#FFFFFF',
  headerControl: '#00626F',
  headerSelected: '#FFFFFF',
  onHeaderSelected: '#00707F',
  primary: '#007B8E',
  onPrimary: '#FFFFFF',
  primaryText: '#00707F',
  primarySoft: '#E3F3F5',
  /** For outlines only: its contrast is too low for text. */
  accent: '#119FB3',
  background: '#F5F7FA',
  surface: '#FFFFFF',
  input: '#F8FAFC',
  text: '#14262B',
  textMuted: '#5A6B72',
  border: '#E2E8F0',
  /** The outline of an input or a chip, whose fill is close to the card's. */
  strongBorder: '#CBD5E1',
  /** An unchecked radio, checkbox or switch. */
  control: '#82929A',
  neutralSoft: '#EBEFF3',
  success: '#147545',
  successSoft: '#E4F5EC',
  warning: '#8A5500',
  warningSoft: '#FFF3DC',
  danger: '#C62828',
  dangerSoft: '#FDECEC',
  badge: '#D32F2F',
  onBadge: '#FFFFFF',
  inverseSurface: '#26353A',
  onInverseSurface: '#FFFFFF',
  backdrop: '#06181C',
  shadow: '#14262B14',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  header: '#0B3A42',
  onHeader: '#FFFFFF',
  headerControl: '#072A30',
  headerSelected: '#4CCBDD',
  onHeaderSelected: '#04262C',
  primary: '#4CCBDD',
  onPrimary: '#04262C',
  primaryText: '#66D9E8',
  primarySoft: '#12343A',
  accent: '#119FB3',
  background: '#121212',
  surface: '#1E1E1E',
  input: '#1D2229',
  text: '#F2F6F7',
  textMuted: '#A3B0B5',
  border: '#32373A',
  strongBorder: '#4D565B',
  control: '#75838A',
  neutralSoft: '#2A2E31',
  success: '#6FD69C',
  successSoft: '#15301F',
  warning: '#FFC266',
  warningSoft: '#38290E',
  danger: '#FF8A8A',
  dangerSoft: '#3B1A1A',
  badge: '#D32F2F',
  onBadge: '#FFFFFF',
  inverseSurface: '#37444A',
  onInverseSurface: '#FFFFFF',
  backdrop: '#000000',
  shadow: '#00000000',
};

/** Foreground and background pairs for tags, banners and icon tiles. */
export const toneColors = {
  primary: {foreground: 'primaryText', background: 'primarySoft'},
  neutral: {foreground: 'textMuted', background: 'neutralSoft'},
  success: {foreground: 'success', background: 'successSoft'},
  warning: {foreground: 'warning', background: 'warningSoft'},
  danger: {foreground: 'danger', background: 'dangerSoft'},
  header: {foreground: 'onHeaderSelected', background: 'headerSelected'},
} as const satisfies Record<
  string,
  {foreground: ColorName; background: ColorName}
>;

export type Tone = keyof typeof toneColors;
