/** Renders the map's marker images and the Mapbox logo into assets/map. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { IMAGE_PIXEL_RATIO } from '../src/services/map/pointOverlays';
import { mapColors, type MapColors } from '../src/theme/mapColors';
import { findChromium } from './findChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/map');

function createSvg(width: number, height: number, content: string): string {
  return `<svg width="${width}" height="${height}" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;
}

/** The arrow and the chevron point up; their layers rotate them. */
function createMarkerSvgs({
  casing,
  marker,
  markerText,
  route,
}: MapColors): Record<string, string> {
  const chevronPath = 'd="M4.5 11.5L9 6.5L13.5 11.5" fill="none"';
  return {
    arrow: createSvg(
      24,
      24,
      `<path d="M12 3L20.5 21L12 16.5L3.5 21Z" fill="${marker}" stroke="${casing}" stroke-width="5" paint-order="stroke"/>`,
    ),
    chevron: createSvg(
      18,
      18,
      `<path ${chevronPath} stroke="${route}" stroke-width="6.5"/>
       <path ${chevronPath} stroke="${casing}" stroke-width="2.5"/>`,
    ),
    finish: createSvg(
      30,
      30,
      `<circle cx="15" cy="15" r="13.5" fill="${markerText}" stroke="${casing}" stroke-width="3"/>
       <path d="M9 9h4v4h-4zM17 9h4v4h-4zM13 13h4v4h-4zM9 17h4v4h-4zM17 17h4v4h-4z" fill="${casing}"/>`,
    ),
    kilometer: createSvg(
      26,
      26,
      `<circle cx="13" cy="13" r="11.5" fill="${casing}" stroke="${route}" stroke-width="2"/>`,
    ),
    pin: createSvg(
      42,
      58,
      `<ellipse cx="21" cy="52" rx="8" ry="3.5" fill="${marker}" opacity="0.28"/>
       <path d="M21 51C16 41 4.5 33.5 4.5 20.5a16.5 16.5 0 0 1 33 0C37.5 33.5 26 41 21 51Z" fill="${marker}" stroke="${casing}" stroke-width="6" paint-order="stroke"/>
       <circle cx="21" cy="20.5" r="6" fill="${casing}"/>`,
    ),
  };
}

function collectSvgs(): [name: string, svg: string][] {
  const markerSvgs = Object.entries(mapColors).flatMap(([scheme, colors]) =>
    Object.entries(createMarkerSvgs(colors)).map<[string, string]>(([name, svg]) => [
      `${name}-${scheme}`,
      svg,
    ]),
  );
  const logoSvg = readFileSync(path.join(OUTPUT_DIRECTORY, 'mapbox-logo.svg'), 'utf8');
  return [...markerSvgs, ['mapbox-logo', logoSvg]];
}

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ deviceScaleFactor: IMAGE_PIXEL_RATIO });
  for (const [name, svg] of collectSvgs()) {
    await page.setContent(svg);
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
    await page.locator('svg').screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
