import type {TextStyle} from 'react-native';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radius = {
  slot: 8,
  control: 12,
  card: 16,
  sheet: 24,
  header: 36,
  full: 999,
} as const;

export const sizes = {
  control: 52,
  touchTarget: 44,
  iconSmall: 14,
  iconMedium: 18,
  icon: 20,
  iconLarge: 22,
} as const;

/** Animation durations in milliseconds. */
export const durations = {short: 150, medium: 250} as const;

export const typography = {
  display: {fontSize: 38, lineHeight: 44, fontWeight: '700'},
  title: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  heading: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '500'},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '500'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  tag: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
  tab: {fontSize: 11, lineHeight: 16, fontWeight: '500'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Font scale limits. Footer buttons, headers and the tab bar do not scroll, so they grow less. */
export const maxFontScale = {content: 2, button: 1.5, navigation: 1.3} as const;

export const pressedStyle = {opacity: 0.7} as const;
export const disabledStyle = {opacity: 0.45} as const;
