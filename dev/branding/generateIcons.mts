/** Renders the launcher icons and the splash logo from the SVG layers in this directory. */
import {Buffer} from 'node:buffer';
import path from 'node:path';
import sharp from 'sharp';

const SOURCE_DIRECTORY = import.meta.dirname;
const PROJECT_DIRECTORY = path.join(SOURCE_DIRECTORY, '../..');
const ANDROID_RESOURCE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'android/app/src/main/res',
);
const IOS_ICON_PATH = path.join(
  PROJECT_DIRECTORY,
  'ios/Derkenar/Images.xcassets/AppIcon.appiconset/AppIcon.png',
);

const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const ADAPTIVE_LAYER_SIZE_DP = 108;
const LEGACY_ICON_SIZE_DP = 48;
const ICON_SIZE_PX = 1024;
const CORNER_RADIUS_PX = 230;
/** The central 72 of 108 units of a 2160 px layer, which is what a launcher shows. */
const VISIBLE_REGION_PX = {left: 360, top: 360, width: 1440, height: 1440};

const renderLayer = (layerName: string) =>
  sharp(path.join(SOURCE_DIRECTORY, `icon-${layerName}.svg`))
    .png()
    .toBuffer();

const roundCorners = (image: Buffer, radiusPx: number) => {
  const size = `width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}"`;
  const mask = Buffer.from(
    `<svg ${size}><rect ${size} rx="${radiusPx}"/></svg>`,
  );
  return sharp(image)
    .composite([{input: mask, blend: 'dest-in'}])
    .toBuffer();
};

const writeMipmaps = async (
  resourceName: string,
  image: Buffer,
  sizeDp: number,
) => {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const outputPath = path.join(
      ANDROID_RESOURCE_DIRECTORY,
      `mipmap-${density}/${resourceName}.png`,
    );
    await sharp(image)
      .resize(sizeDp * scale)
      .toFile(outputPath);
  }
};

const layers = {
  background: await renderLayer('background'),
  foreground: await renderLayer('foreground'),
  monochrome: await renderLayer('monochrome'),
};
const mergedLayers = await sharp(layers.background)
  .composite([{input: layers.foreground}])
  .toBuffer();
const squareIcon = await sharp(mergedLayers)
  .extract(VISIBLE_REGION_PX)
  .resize(ICON_SIZE_PX)
  .toBuffer();
const roundedIcon = await roundCorners(squareIcon, CORNER_RADIUS_PX);
const circularIcon = await roundCorners(squareIcon, ICON_SIZE_PX / 2);

for (const [layerName, image] of Object.entries(layers)) {
  await writeMipmaps(`ic_launcher_${layerName}`, image, ADAPTIVE_LAYER_SIZE_DP);
}
await writeMipmaps('ic_launcher', roundedIcon, LEGACY_ICON_SIZE_DP);
await writeMipmaps('ic_launcher_round', circularIcon, LEGACY_ICON_SIZE_DP);
// The App Store rejects an icon that has an alpha channel.
await sharp(squareIcon).removeAlpha().toFile(IOS_ICON_PATH);
await sharp(roundedIcon).toFile(path.join(SOURCE_DIRECTORY, 'logo.png'));
