import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { PROJECT_ROOT } from './expo-cli';
import { findChromium } from './find-chromium';

type Icon = {
  fileName: string;
  sizePx: number;
  /** SVG sources, topmost first. */
  layers: string[];
  /** The fraction of the image's width that the layers cover. */
  scale: number;
  style?: string;
};

const ASSETS_DIRECTORY = path.join(PROJECT_ROOT, 'assets');
/** Keeps the mark inside the circle of 66 in 108 units that no Android launcher masks. */
const ADAPTIVE_SCALE = 0.62;
/** Android crops the splash image to a circle. */
const SPLASH_SCALE = 0.62;

const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePx: 1024, layers: ['mark.svg', 'background.svg'], scale: 1 },
  { fileName: 'adaptive-icon-foreground.png', sizePx: 432, layers: ['mark.svg'], scale: ADAPTIVE_SCALE },
  { fileName: 'adaptive-icon-monochrome.png', sizePx: 432, layers: ['mark-monochrome.svg'], scale: ADAPTIVE_SCALE },
  {
    fileName: 'splash-light.png',
    sizePx: 768,
    layers: ['mark.svg', 'background.svg'],
    scale: SPLASH_SCALE,
    style: 'border-radius: 28%; box-shadow: 0 16px 40px #3F621233',
  },
  {
    fileName: 'splash-dark.png',
    sizePx: 768,
    layers: ['mark.svg', 'background.svg'],
    scale: SPLASH_SCALE,
    style: 'border-radius: 28%; box-shadow: 0 0 72px #B0F84547',
  },
];

function createHtml({ layers, scale, style = '' }: Icon): string {
  const images = layers.map((fileName) => {
    const base64 = readFileSync(path.join(ASSETS_DIRECTORY, 'source', fileName), 'base64');
    return `url(data:image/svg+xml;base64,${base64})`;
  });
  const insetPercent = (1 - scale) * 50;
  return `<div style="position: fixed; inset: ${insetPercent}%; background-image: ${images.join()}; ${style}"></div>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const icon of ICONS) {
      const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
      await page.setContent(createHtml(icon));
      await page.screenshot({ path: path.join(ASSETS_DIRECTORY, icon.fileName), omitBackground: true });
      console.log(`Rendered assets/${icon.fileName}`);
    }
  }
  finally {
    await browser.close();
  }
}

void renderIcons();
