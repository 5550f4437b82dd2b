/** Draws the app icons and splash images into assets/brand. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { darkColors, lightColors } from '../src/theme/colors';
import { findChromium } from './findChromium';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/brand');
const IMAGE_SIZE_PX = 1024;

// The mark is a heart run on a diagonal street grid. Coordinates are in blocks, from its tip.
const ROUTE_PATH = 'M0 0H5L6 1V2.5L5 3.5H3.5V5L2.5 6H1L0 5Z';
const STREET_OFFSETS = [-4.4, -2.2, 0, 1.75, 3.5, 6, 8.2];
const STREETS_PATH = STREET_OFFSETS.map((offset) => `M-9 ${offset}H14M${offset} -9V14`).join('');
const PARK_PATH = 'M3.5 6H6V8.2H3.5ZM1.75 -4.4H3.5V0H1.75ZM6 1.75H12V3.5H6Z';
const WATER_PATH = 'M-9 -1C-2.6 -1 -3.6 3 -2.2 5S0 9 -1 14H-9Z';

const LIGHT = { ...lightColors, land: '#E9E4D6', park: '#CFE2C2', water: '#B5D6E1' };
const DARK = { ...darkColors, land: '#0F1514', park: '#14261E', water: '#112A36' };
const MONOCHROME = { ...LIGHT, routeStroke: '#FFFFFF', accentColor: '#FFFFFF', cardFill: 'none' };

type Palette = typeof LIGHT;

function drawOnGrid(blockSizePx: number, elements: string): string {
  const transform = `translate(512 512) scale(${blockSizePx}) translate(0 3) rotate(-135)`;
  return `<g transform="${transform}" fill="none" stroke-linecap="round" stroke-linejoin="round">
    ${elements}</g>`;
}

function drawMap(blockSizePx: number, palette: Palette): string {
  return drawOnGrid(
    blockSizePx,
    `<circle r="30" fill="${palette.land}"/>
     <path d="${PARK_PATH}" fill="${palette.park}"/>
     <path d="${STREETS_PATH}" stroke="${palette.cardFill}" stroke-width=".3"/>
     <path d="${WATER_PATH}" fill="${palette.water}"/>`,
  );
}

function drawRoute(blockSizePx: number, palette: Palette): string {
  return drawOnGrid(
    blockSizePx,
    `<path d="${ROUTE_PATH}" stroke="${palette.cardFill}" stroke-width="1.1"/>
     <path d="${ROUTE_PATH}" stroke="${palette.routeStroke}" stroke-width=".74"/>
     <circle r=".88" fill="${palette.cardFill}"/><circle r=".64" fill="${palette.accentColor}"/>`,
  );
}

// Android masks all but the central 61% of an adaptive icon, so its blocks are smaller.
const DRAWINGS_BY_FILE_NAME = {
  'icon.png': drawMap(94, LIGHT) + drawRoute(94, LIGHT),
  'icon-dark.png': drawMap(94, DARK) + drawRoute(94, DARK),
  'adaptive-background.png': drawMap(62, LIGHT),
  'adaptive-foreground.png': drawRoute(62, LIGHT),
  'adaptive-monochrome.png': drawRoute(62, MONOCHROME),
  'splash-light.png': drawRoute(94, { ...LIGHT, cardFill: LIGHT.screenFill }),
  'splash-dark.png': drawRoute(94, { ...DARK, cardFill: DARK.screenFill }),
};

async function renderAppIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const [fileName, drawing] of Object.entries(DRAWINGS_BY_FILE_NAME)) {
    await page.setContent(
      `<svg viewBox="0 0 ${IMAGE_SIZE_PX} ${IMAGE_SIZE_PX}" style="position: fixed; inset: 0">
        ${drawing}</svg>`,
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderAppIcons();
