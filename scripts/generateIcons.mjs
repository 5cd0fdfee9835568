// Renders every Android and iOS icon from assets/icon/icon.svg.
import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const SOURCE_PATH = 'assets/icon/icon.svg';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Ringleaf/Images.xcassets';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Launchers show the central 72 dp of a 108 dp adaptive layer.
const ADAPTIVE_LAYER_CSS = `#background { display: none } svg { scale: ${72 / 108} }`;

const ANDROID_ICONS = [
  {
    name: 'ic_launcher',
    sizeDp: 48,
    css: 'svg { border-radius: 22%; scale: 0.92 }',
  },
  {
    name: 'ic_launcher_round',
    sizeDp: 48,
    css: 'svg { border-radius: 50%; scale: 0.92 }',
  },
  { name: 'ic_launcher_foreground', sizeDp: 108, css: ADAPTIVE_LAYER_CSS },
  {
    name: 'ic_launcher_monochrome',
    sizeDp: 108,
    css: `${ADAPTIVE_LAYER_CSS} #tracks { display: none } svg { filter: brightness(0) }`,
  },
];

const OUTPUTS = [
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    ANDROID_ICONS.map(({ name, sizeDp, css }) => ({
      path: `${ANDROID_DIRECTORY}/mipmap-${density}/${name}.png`,
      sizePixels: sizeDp * scale,
      css,
    })),
  ),
  ...[2, 3].map(scale => ({
    path: `${IOS_DIRECTORY}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    sizePixels: 128 * scale,
    css: 'svg { border-radius: 50% }',
  })),
  {
    path: `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    sizePixels: 1024,
    // The App Store rejects an icon with an alpha channel.
    isOpaque: true,
  },
];

function findChromiumPath() {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

const svg = readFileSync(SOURCE_PATH, 'utf8');
const browser = await chromium.launch({ executablePath: findChromiumPath() });
try {
  const page = await browser.newPage();
  for (const { path, sizePixels, css = '', isOpaque = false } of OUTPUTS) {
    await page.setViewportSize({ width: sizePixels, height: sizePixels });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`,
    );
    await page.screenshot({ path, omitBackground: !isOpaque });
    console.log(path);
  }
} finally {
  await browser.close();
}
