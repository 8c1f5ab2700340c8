import { MEMBER_COLOURS, type MemberColour } from '@twinporch/domain';

export const colours = {
  page: '#F7F6FB',
  white: '#FFFFFF',
  field: '#F1F0F9',
  band: '#ECEAF7',
  track: '#E8E7F2',
  handle: '#D3D1E5',

  ink: '#1D1A49',
  secondary: '#67648E',
  placeholder: '#6C699A',
  quietIcon: '#8A87AE',

  accent: '#116AB8',
  accentFill: '#1378D1',
  accentTint: '#E9F4FD',
  focus: '#058BFF',
  error: '#CF0909',
  errorTint: '#FEE9E9',
  warning: '#AC5700',
  warningTint: '#FFF2E5',
  success: '#4C7700',
  successTint: '#E8F0D9',

  halfInk: 'rgba(29, 26, 73, 0.5)',
  faintInk: 'rgba(29, 26, 73, 0.3)',
  faintWhite: 'rgba(255, 255, 255, 0.14)',
  clear: 'transparent',
} as const;

export type ColourName = keyof typeof colours;

export const gradients = {
  button: ['#8C5CDA', '#2079C7', '#8C5CDA'],
  accent: ['#8C5CDA', '#2079C7'],
  welcome: ['#7A3FD8', '#0076DE'],
  today: ['#7A3FD8', '#5F63E6', '#4DACFF', '#D6BEFF'],
} as const;

/** A hue, a pale ground of it, and a shade that reads on that ground. */
export type Swatch = { hue: string; tint: string; text: string };

export const swatches = {
  indigo: { hue: MEMBER_COLOURS.indigo, tint: '#E8E6FE', text: '#584CF7' },
  orange: { hue: MEMBER_COLOURS.orange, tint: '#FFECD9', text: '#AA5600' },
  teal: { hue: MEMBER_COLOURS.teal, tint: '#D9EDEA', text: '#007763' },
  magenta: { hue: MEMBER_COLOURS.magenta, tint: '#F6DDF4', text: '#B41BAA' },
  blue: { hue: MEMBER_COLOURS.blue, tint: '#DEEEFC', text: '#116DBC' },
  green: { hue: MEMBER_COLOURS.green, tint: '#E8F0D9', text: '#4C7700' },
  amber: { hue: MEMBER_COLOURS.amber, tint: '#F6EDD9', text: '#926300' },
  red: { hue: MEMBER_COLOURS.red, tint: '#FEDEDE', text: '#CF0909' },
} as const satisfies Record<keyof typeof MEMBER_COLOURS, Swatch>;

export const neutralSwatch: Swatch = {
  hue: colours.quietIcon,
  tint: colours.field,
  text: colours.secondary,
};

export const swatchOf = (colour: MemberColour | undefined): Swatch =>
  Object.values(swatches).find(swatch => swatch.hue === colour) ?? neutralSwatch;

/** Each weight is a family of its own, named as its file is, which both platforms can find. */
export const fonts = {
  regular: 'Onest-Regular',
  medium: 'Onest-Medium',
  semibold: 'Onest-SemiBold',
  bold: 'Onest-Bold',
} as const;

export const typeStyles = {
  brand: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  header: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  row: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  tiny: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} as const;

export const sizes = {
  /** From the screen's edge to a control. */
  edge: 12,
  /** From the screen's edge to text and rows. */
  inset: 20,
  /** Between sections. */
  gap: 16,
  radius: 28,
  control: 48,
  touch: 44,
} as const;

export const MOTION_MS = 180;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
