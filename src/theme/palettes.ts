export type CoverPalette = {
  backgroundColor: string;
  textColor: string;
  patternColor: string;
};

export const coverPalettes = {
  burgundy: {
    backgroundColor: '#7A1F2B',
    textColor: '#F6E7CE',
    patternColor: '#D9903F',
  },
  navy: {
    backgroundColor: '#14365C',
    textColor: '#F3EAD3',
    patternColor: '#4FA3B8',
  },
  cream: {
    backgroundColor: '#E9DCC0',
    textColor: '#26211B',
    patternColor: '#B5432F',
  },
  green: {
    backgroundColor: '#1F4A3D',
    textColor: '#F2E8CF',
    patternColor: '#D8A843',
  },
  yellow: {
    backgroundColor: '#D9A531',
    textColor: '#221A0E',
    patternColor: '#8C2F1F',
  },
  purple: {
    backgroundColor: '#2B2440',
    textColor: '#F1E6F5',
    patternColor: '#D9778F',
  },
  orange: {
    backgroundColor: '#B8502F',
    textColor: '#FFF3DF',
    patternColor: '#F0C070',
  },
  teal: {
    backgroundColor: '#0F5F6B',
    textColor: '#F1F0E2',
    patternColor: '#E8865B',
  },
  olive: {
    backgroundColor: '#4B5226',
    textColor: '#F5EFD5',
    patternColor: '#E0B65C',
  },
  paleBlue: {
    backgroundColor: '#C5D8DC',
    textColor: '#14293A',
    patternColor: '#1F5C85',
  },
  pink: {
    backgroundColor: '#E8C3B4',
    textColor: '#351A1E',
    patternColor: '#8E3346',
  },
} satisfies Record<string, CoverPalette>;

/** Club banners carry white controls, so they use the dark palettes only. */
export const bannerPalettes: CoverPalette[] = [
  coverPalettes.teal,
  coverPalettes.burgundy,
  coverPalettes.green,
  coverPalettes.navy,
  coverPalettes.purple,
  coverPalettes.orange,
];

/** Their background is too light to tint a header. */
export const paleCoverPalettes: CoverPalette[] = [
  coverPalettes.cream,
  coverPalettes.paleBlue,
  coverPalettes.pink,
];

export const avatarColors = [
  '#8A5A1F',
  '#1E7A72',
  '#9C3D54',
  '#4E7A3F',
  '#63509C',
  '#2F6496',
  '#A34A2A',
];

/** Drawn with partial opacity over artwork, as on a cover's spine. */
export const shadingColors = {shade: '#000000', highlight: '#FFFFFF'};
