/** Colors that keep their value in both themes. */
const sharedColors = {
  accentFill: '#0B72C4',
  errorFill: '#D92D3A',
  /** Text and icons on accentFill, errorFill, photos and banners. */
  onFill: '#FFFFFF',
  /** An inset area on accentFill, such as a quoted message. */
  fillInset: 'rgba(0, 0, 0, 0.2)',
  /** Behind controls and counters that are drawn over an image. */
  imageScrim: 'rgba(0, 0, 0, 0.55)',
  /** Behind full-screen photos, video and the camera. */
  mediaBackground: '#000000',
  shadow: 'rgba(0, 0, 0, 0.3)',
  transparent: 'transparent',
};

export const darkColors = {
  ...sharedColors,
  background: '#000000',
  surface: '#16181C',
  surfaceRaised: '#22262B',
  border: '#2F3336',
  text: '#FFFFFF',
  textSecondary: '#8B98A5',
  accent: '#1DA1F2',
  accentContainer: '#0C2A40',
  star: '#FFC53D',
  inactive: '#3E444B',
  error: '#FF6570',
  errorContainer: '#3A1418',
  success: '#00BA7C',
  successContainer: '#062B20',
  warning: '#FFD400',
  warningContainer: '#3A2E05',
  skeleton: '#282D33',
  pressed: 'rgba(255, 255, 255, 0.08)',
  backdrop: 'rgba(0, 0, 0, 0.62)',
};

export type ColorToken = keyof typeof darkColors;
export type ThemeColors = Record<ColorToken, string>;

export const lightColors: ThemeColors = {
  ...sharedColors,
  background: '#E4E9F0',
  surface: '#F6F8FB',
  surfaceRaised: '#FFFFFF',
  border: '#D1D9E4',
  text: '#0F172A',
  textSecondary: '#526075',
  accent: '#0963AC',
  accentContainer: '#D8E9F8',
  star: '#B86200',
  inactive: '#C3CCD9',
  error: '#C2143C',
  errorContainer: '#FCE4E8',
  success: '#0F7435',
  successContainer: '#DDF3E4',
  warning: '#7A4A00',
  warningContainer: '#FDF0C8',
  skeleton: '#D1D9E4',
  pressed: 'rgba(15, 23, 42, 0.07)',
  backdrop: 'rgba(15, 23, 42, 0.45)',
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

/** The foreground and background that banners, tags and icon tiles pair. */
export const toneColors: Record<
  Tone,
  {foreground: ColorToken; background: ColorToken}
> = {
  neutral: {foreground: 'textSecondary', background: 'surfaceRaised'},
  accent: {foreground: 'accent', background: 'accentContainer'},
  success: {foreground: 'success', background: 'successContainer'},
  warning: {foreground: 'warning', background: 'warningContainer'},
  error: {foreground: 'error', background: 'errorContainer'},
};
