// Draws the app icon, the Android adaptive icon and the splash image from the brand mark.
import { chromium } from '@playwright/test';
import which from 'which';
import { BRAND_MARK_PATH } from '../constants/brand.js';
import { BRAND_GRADIENT } from '../constants/colors.js';

const IMAGE_SIZE = 1024;

const gradientStops = BRAND_GRADIENT.map(
    (color, index) =>
        `<stop offset="${index / (BRAND_GRADIENT.length - 1)}" stop-color="${color}"/>`,
);
const gradient = `<linearGradient id="brand" x2="1" y2="1">${gradientStops.join('')}</linearGradient>`;
const drawBackground = (radius) =>
    `<rect width="100" height="100" rx="${radius}" fill="url(#brand)"/>`;
const drawMark = (scale) =>
    `<path d="${BRAND_MARK_PATH}" fill="white" transform="scale(${scale})" transform-origin="50 50"/>`;

const SHAPES_BY_FILE_NAME = {
    'icon.png': drawBackground(0) + drawMark(1.15),
    'splash.png': drawBackground(28) + drawMark(1),
    'adaptive-icon-background.png': drawBackground(0),
    // Android masks an adaptive icon to about its central 60%.
    'adaptive-icon-foreground.png': drawMark(0.8),
    'notification-icon.png': drawMark(1.8),
};

const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
});
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const [fileName, shapes] of Object.entries(SHAPES_BY_FILE_NAME)) {
    await page.setContent(
        `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${gradient}${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
}
await browser.close();
