// Renders the logo into the native projects' icon and launch-screen images: npm run icons.
import {Buffer} from 'node:buffer';
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {colors} from '../src/theme/index.js';

const ANDROID_RESOURCES = '../android/app/src/main/res';
const IOS_ASSETS = '../ios/Cuedial/Images.xcassets';
const SCALE_BY_DENSITY = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_LOGO_POINTS = 96;

const DISC = `<circle r="18" fill="${colors.blue}"/>`;
const DIAL = `<circle r="8.5" fill="none" stroke="${colors.text}" stroke-width="2"/><circle r="3" fill="${colors.text}"/>`;

/** `extent` is the side of the visible square in logo units. */
const LOGO = {shapes: DISC + DIAL, extent: 36};

async function renderImage(relativePath, pixels, {shapes, extent, background}) {
  const viewBox = [-extent / 2, -extent / 2, extent, extent].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${viewBox}">${shapes}</svg>`;
  const outputPath = path.join(import.meta.dirname, relativePath);
  await mkdir(path.dirname(outputPath), {recursive: true});
  await sharp(Buffer.from(svg))
    .flatten(background ? {background} : false)
    .png({compressionLevel: 9})
    .toFile(outputPath);
}

for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
  const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
  await renderImage(`${mipmaps}/ic_launcher.png`, 48 * scale, LOGO);
  // A launcher shows the central two thirds of an adaptive icon.
  await renderImage(`${mipmaps}/ic_launcher_foreground.png`, 108 * scale, {
    shapes: DIAL,
    extent: 48,
  });
  await renderImage(`${drawables}/ic_notification.png`, 24 * scale, {
    shapes: DIAL,
    extent: 21,
  });
  await renderImage(
    `${drawables}/launch_logo.png`,
    LAUNCH_LOGO_POINTS * scale,
    LOGO,
  );
}

// The App Store rejects an icon with an alpha channel.
await renderImage(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, 1024, {
  shapes: DIAL,
  extent: 31,
  background: colors.blue,
});
for (const scale of [2, 3]) {
  await renderImage(
    `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    LAUNCH_LOGO_POINTS * scale,
    LOGO,
  );
}
