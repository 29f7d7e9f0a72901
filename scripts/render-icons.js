// Renders every PNG in assets/ from assets/mark.svg.
const { readFileSync } = require('node:fs');

const { chromium } = require('@playwright/test');

const { findChromium } = require('./find-chromium');
const { readColorToken } = require('./read-color-token');

const PRIMARY = readColorToken('light', 'primary');
const PRIMARY_FOREGROUND = readColorToken('light', 'primary-foreground');
const DARK_PRIMARY = readColorToken('dark', 'primary');

// markScale is the mark's share of the side. Android masks adaptive and splash icons to a circle.
const IMAGES = [
  { name: 'icon', size: 1024, markScale: 0.62, color: PRIMARY_FOREGROUND, background: PRIMARY },
  { name: 'adaptive-icon', size: 1024, markScale: 0.44, color: PRIMARY_FOREGROUND },
  { name: 'notification-icon', size: 96, markScale: 0.92, color: 'white' },
  { name: 'splash-light', size: 1024, markScale: 0.68, color: PRIMARY },
  { name: 'splash-dark', size: 1024, markScale: 0.68, color: DARK_PRIMARY },
  { name: 'mark', size: 256, markScale: 1, color: 'white' },
];

async function renderIcons() {
  const markSvg = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, markScale, color, background = 'none' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; }
      body { color: ${color}; background: ${background}; }
      svg { width: ${size * markScale}px; }
    </style>${markSvg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' });
  }
  await browser.close();
}

void renderIcons();
