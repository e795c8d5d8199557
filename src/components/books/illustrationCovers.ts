import {coverPalettes} from '../../theme/palettes';
import {coverPatterns} from './coverPatterns';
import type {CoverDesign} from './GeneratedCover';

/** The covers that illustrations are composed of. They are not catalog records. */
export const illustrationCovers = {
  sunrise: {
    title: 'Kürk Mantolu Madonna',
    author: 'Sabahattin Ali',
    palette: coverPalettes.burgundy,
    pattern: coverPatterns.sunrise,
  },
  waves: {
    title: 'Deniz Feneri',
    author: 'Virginia Woolf',
    palette: coverPalettes.teal,
    pattern: coverPatterns.waves,
  },
  mountains: {
    title: 'İnce Memed',
    author: 'Yaşar Kemal',
    palette: coverPalettes.green,
    pattern: coverPatterns.mountains,
  },
  rings: {
    title: 'Saatleri Ayarlama Enstitüsü',
    author: 'A. H. Tanpınar',
    palette: coverPalettes.navy,
    pattern: coverPatterns.rings,
  },
  tiles: {
    title: 'Benim Adım Kırmızı',
    author: 'Orhan Pamuk',
    palette: coverPalettes.orange,
    pattern: coverPatterns.tiles,
  },
  arches: {
    title: 'Aylak Adam',
    author: 'Yusuf Atılgan',
    palette: coverPalettes.yellow,
    pattern: coverPatterns.arches,
  },
  cypresses: {
    title: 'Sevgili Arsız Ölüm',
    author: 'Latife Tekin',
    palette: coverPalettes.purple,
    pattern: coverPatterns.cypresses,
  },
  sailboat: {
    title: 'Son Kuşlar',
    author: 'Sait Faik',
    palette: coverPalettes.cream,
    pattern: coverPatterns.sailboat,
  },
} satisfies Record<string, CoverDesign>;
