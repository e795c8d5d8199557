import {darkColors, lightColors, toneColors, type ColorToken} from './colors';
import {avatarColors, coverPalettes} from './palettes';

const MIN_CONTRAST = 4.5;

const getChannel = (color: string, offset: number) => {
  const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
};

const getLuminance = (color: string) =>
  0.2126 * getChannel(color, 1) +
  0.7152 * getChannel(color, 3) +
  0.0722 * getChannel(color, 5);

const getContrast = (...colors: [string, string]) => {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

const TEXT_TOKENS = [
  'text',
  'textSecondary',
  'accent',
  'error',
  'success',
  'warning',
] as const;
const SURFACE_TOKENS = ['background', 'surface', 'surfaceRaised'] as const;
const TOKEN_PAIRS: {foreground: ColorToken; background: ColorToken}[] = [
  ...TEXT_TOKENS.flatMap(foreground =>
    SURFACE_TOKENS.map(background => ({foreground, background})),
  ),
  ...Object.values(toneColors),
  {foreground: 'onFill', background: 'accentFill'},
  {foreground: 'onFill', background: 'errorFill'},
];

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s theme', (_, colors) => {
  it.each(TOKEN_PAIRS)(
    'keeps $foreground legible on $background',
    ({foreground, background}) => {
      expect(
        getContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});

it.each(Object.entries(coverPalettes))(
  'keeps the title legible on a %s cover',
  (_, {textColor, backgroundColor}) => {
    expect(getContrast(textColor, backgroundColor)).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  },
);

it.each(avatarColors)('keeps the initial legible on a %s avatar', color => {
  expect(getContrast(darkColors.onFill, color)).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
});
