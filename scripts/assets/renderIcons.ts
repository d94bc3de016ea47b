import { chromium } from '@playwright/test';
import { findChromiumPath } from '../chromium';

const OUTPUT_DIRECTORY = 'assets/images';
const ICON_BACKGROUND = '#1F2F4F';
const STAMEN_COUNT = 18;

type Image = { name: string; size: number; scale: number; background?: string; tint?: string };

/** `scale` is the drawing's diameter as a fraction of the image. */
const IMAGES: Image[] = [
  { name: 'icon', size: 1024, scale: 0.76, background: ICON_BACKGROUND },
  { name: 'adaptive-icon', size: 1024, scale: 0.54 },
  { name: 'splash', size: 1024, scale: 1 },
  { name: 'notification-icon', size: 96, scale: 0.96, tint: '#FFFFFF' },
];

function drawStamens(length: number, offset: number, color: string): string {
  const stamens = Array.from({ length: STAMEN_COUNT }, (_, index) => {
    const angleDeg = ((index + offset) * 360) / STAMEN_COUNT;
    return `<path transform="rotate(${angleDeg})" d="M0 -46V${-length}"/>`;
  });
  return `<g stroke="${color}" stroke-width="5" stroke-linecap="round">${stamens.join('')}</g>`;
}

function drawLeaf(direction: 1 | -1, color: string): string {
  return `<path transform="scale(${direction} 1)" d="M0 92C14 66 56 62 88 30C80 74 42 94 0 92Z" fill="${color}"/>`;
}

/** Draws a wattle blossom, whose stamens are the rays of a sun, above two leaves. Its radius is 100. */
function drawBlossom({ size, scale, background = 'transparent', tint }: Image): string {
  const extent = 200 / scale;
  return `<svg width="${size}" height="${size}" viewBox="${-extent / 2} ${-extent / 2} ${extent} ${extent}" style="display:block;background:${background}">
    <linearGradient id="disc" x2="0" y2="1"><stop stop-color="#FFE566"/><stop offset="1" stop-color="#FFC400"/></linearGradient>
    ${drawLeaf(-1, tint ?? '#4E9463')}
    ${drawLeaf(1, tint ?? '#6FBF80')}
    <g transform="translate(0 -20)">
      ${drawStamens(58, 0.5, tint ?? '#F5B400')}
      ${drawStamens(69, 0, tint ?? '#FFD500')}
      <circle r="38" fill="${tint ?? 'url(#disc)'}"/>
    </g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  for (const image of IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
    await page.setContent(`<body style="margin:0">${drawBlossom(image)}</body>`);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${image.name}.png`,
      omitBackground: !image.background,
    });
  }
  await browser.close();
}

renderIcons();
