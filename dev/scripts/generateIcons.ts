import { chromium } from '@playwright/test';
import { findChromium } from './findChromium';

const PAPER = '#F8F5EF';
const ACCENT = '#B5411D';

/** A pin that stands on an open book, on a canvas of 1,024 units. */
function drawMark(pinColor: string, bookColor: string, scale: number): string {
  const page = 'M496 742C420 676 316 660 196 680v76c120-20 224-4 300 62z';
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -504)">
    <path fill="${pinColor}" fill-rule="evenodd" d="M512 688C440 596 326 496 326 376a186 186 0 0 1 372 0c0 120-114 220-186 312zm0-240a72 72 0 1 0 0-144 72 72 0 0 0 0 144z"/>
    <g fill="${bookColor}" stroke="${bookColor}" stroke-width="12" stroke-linejoin="round">
      <path d="${page}"/><path d="${page}" transform="matrix(-1 0 0 1 1024 0)"/>
    </g>
  </g>`;
}

const ICONS = [
  {
    name: 'icon',
    sizePixels: 1024,
    shapes: `<path fill="${ACCENT}" d="M0 0h1024v1024H0z"/>${drawMark(PAPER, '#F6C9A8', 1)}`,
  },
  // Android masks an adaptive icon to its central 61%.
  { name: 'adaptive-icon', sizePixels: 1024, shapes: drawMark(PAPER, '#F6C9A8', 0.66) },
  { name: 'monochrome-icon', sizePixels: 1024, shapes: drawMark('#FFF', '#FFF', 0.66) },
  { name: 'notification-icon', sizePixels: 96, shapes: drawMark('#FFF', '#FFF', 1.4) },
  { name: 'splash-light', sizePixels: 512, shapes: drawMark(ACCENT, '#17696B', 1.1) },
  { name: 'splash-dark', sizePixels: 512, shapes: drawMark('#F28C63', '#62C5C0', 1.1) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, sizePixels, shapes } of ICONS) {
    await page.setViewportSize({ width: sizePixels, height: sizePixels });
    await page.setContent(
      `<svg viewBox="0 0 1024 1024" style="position:fixed;inset:0">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
