// Draws every icon and launch image from the mark: npm run icons -w app
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { MARK_STROKES } from '../src/config/mark.js';
import { brand } from '../src/config/palettes.js';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/ZoneAhead/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK_DP = 144;

async function save(path, content) {
  const file = join(import.meta.dirname, '..', path);
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, content);
}

const picture = (pixels, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
        viewBox="0 0 100 100" stroke-linecap="round" stroke-linejoin="round">${shapes}</svg>`,
    ),
  );

const savePng = async (path, image) => save(path, await image.png().toBuffer());

const MARK = MARK_STROKES.map(
  ({ d, stroke, strokeWidth }) =>
    `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
).join('');

const tile = corner =>
  `<rect width="100" height="100" rx="${corner}" fill="${brand.navy}"/>${MARK}`;

function androidVector({ dp, scale, colour }) {
  const paths = MARK_STROKES.map(
    ({ d, stroke, strokeWidth }) => `
    <path android:pathData="${d}"
      android:strokeColor="${colour ?? stroke}" android:strokeWidth="${strokeWidth}"
      android:strokeLineCap="round" android:strokeLineJoin="round" />`,
  );
  return `<!-- Drawn by app/scripts/drawIcons.mjs -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${dp}dp" android:height="${dp}dp"
  android:viewportWidth="100" android:viewportHeight="100">
  <group android:pivotX="50" android:pivotY="50" android:scaleX="${scale}" android:scaleY="${scale}">${paths.join('')}
  </group>
</vector>
`;
}

// A launcher shows the middle two thirds of an adaptive icon, and Android 12
// gives a launch image 288 dp.
const VECTORS = {
  ic_launcher_foreground: { dp: 108, scale: 0.62 },
  ic_launcher_monochrome: { dp: 108, scale: 0.62, colour: brand.white },
  ic_notification: { dp: 24, scale: 1.2, colour: brand.white },
  launch_mark: { dp: 288, scale: LAUNCH_MARK_DP / 288 },
};
for (const [name, look] of Object.entries(VECTORS)) {
  await save(`${ANDROID}/drawable/${name}.xml`, androidVector(look));
}
for (const [density, scale] of Object.entries(DENSITIES)) {
  const icon = picture(48 * scale, tile(24));
  await savePng(`${ANDROID}/mipmap-${density}/ic_launcher.png`, icon);
}

// The App Store refuses an icon with an alpha channel.
const storeIcon = picture(1024, tile(0)).removeAlpha();
await savePng(`${IOS}/AppIcon.appiconset/icon.png`, storeIcon);
for (const scale of [2, 3]) {
  const mark = picture(LAUNCH_MARK_DP * scale, MARK);
  await savePng(`${IOS}/LaunchMark.imageset/mark@${scale}x.png`, mark);
}

// The rating library tints one picture, and its own is too small to be sharp.
const starPoints = Array.from({ length: 10 }, (_, corner) => {
  const [reach, angle] = [corner % 2 ? 21 : 45, (corner * Math.PI) / 5];
  return [50 + reach * Math.sin(angle), 54 - reach * Math.cos(angle)];
});
const star = fill =>
  `<polygon points="${starPoints.join(' ')}" fill="${fill}" stroke="#fff" stroke-width="9"/>`;
await savePng('src/assets/star.png', picture(160, star('#fff')));
await savePng('src/assets/starEdge.png', picture(160, star('none')));
