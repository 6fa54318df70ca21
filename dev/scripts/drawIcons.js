// Draws the images in src/assets/images. Usage: npx tsx dev/scripts/drawIcons.js
import path from "node:path";
import { LIGHT_PALETTE } from "../../src/constants/palettes";
import { openApp } from "../../test/e2e/browser";

const OUTPUT_DIRECTORY = path.resolve("src/assets/images");

// An upright feather in a 1000 x 1000 box. Its shaft is a road that recedes.
const VANE_PATH = `M500 790 C392 742 326 660 316 566 L404 606 L314 500
  C318 330 408 150 520 40 C600 130 656 236 678 346 L600 420 L688 404
  C700 470 696 530 684 584 L616 622 L670 630 C640 704 580 756 500 790 Z`;
const QUILL_PATH = "M485 690 H515 L518 942 A18 18 0 0 1 482 942 Z";
const ROAD_PATH =
  "M446 800 C470 600 490 380 510 170 C518 380 532 600 554 800 Z";
const LANE_MARKING_PATH = `M490 566 H512 L514 654 H486 Z
  M495 470 H510 L511 534 H492 Z M500 396 H509 L510 442 H497 Z`;

const DEFINITIONS = `
  <linearGradient id="brand" x1="0" y1="1" x2="1" y2="0">
    <stop offset="0.1" stop-color="${LIGHT_PALETTE.primary}" />
    <stop offset="1" stop-color="${LIGHT_PALETTE.success}" />
  </linearGradient>
  <mask id="road">
    <path d="${VANE_PATH}" fill="white" /><path d="${ROAD_PATH}" />
  </mask>`;

const drawFeather = (scale) => `
  <g fill="white" transform="translate(500 500) rotate(42) scale(${scale}) translate(-505 -490)">
    <path d="${VANE_PATH}" mask="url(#road)" />
    <path d="${QUILL_PATH} ${LANE_MARKING_PATH}" />
  </g>`;

const drawBackground = (cornerRadius = 0) =>
  `<rect width="1000" height="1000" rx="${cornerRadius}" fill="url(#brand)" />`;

const IMAGES = [
  { name: "icon", sizePx: 1024, content: drawBackground() + drawFeather(0.92) },
  // Android masks an adaptive icon to a circle as small as 61% of its width.
  { name: "adaptive-icon", sizePx: 1024, content: drawFeather(0.58) },
  { name: "adaptive-icon-background", sizePx: 432, content: drawBackground() },
  { name: "notification-icon", sizePx: 96, content: drawFeather(1.25) },
  {
    name: "splash-icon",
    sizePx: 512,
    content: drawBackground(225) + drawFeather(0.92),
  },
];

const drawImages = async () => {
  const { page, close } = await openApp({ url: "about:blank" });
  for (const { name, sizePx, content } of IMAGES) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<svg viewBox="0 0 1000 1000" style="position: fixed; inset: 0">
        <defs>${DEFINITIONS}</defs>${content}
      </svg>`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await close();
};

drawImages();
