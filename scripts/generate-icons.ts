/** Renders the app's icons and splash image from assets/source/logo.svg. */
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { resolve } from "node:path";

/** The app has no image library of its own, so this uses the server's. */
const sharp = createRequire(resolve("server/package.json"))("sharp");

const BACKGROUND_COLOR = "#0A0E14";

/** Android masks an adaptive icon, and guarantees only a centered circle of 61% of its width. */
const ADAPTIVE_LOGO_PERCENT = 50;

const logo = await readFile("assets/source/logo.svg", "utf8");

function centerLogo(svg: string, sizePercent: number): string {
  const offset = (100 - sizePercent) / 2;

  return svg.replace(
    /width="\d+" height="\d+"/,
    `x="${offset}" y="${offset}" width="${sizePercent}" height="${sizePercent}"`,
  );
}

/** Android tints these icons by their alpha channel, so the aircraft is cut out of a white hexagon. */
function createSilhouette(sizePercent: number): string {
  const mask = logo
    .replaceAll("#FF6B00", "white")
    .replaceAll("#0A0D12", "black");

  return `<mask id="logo">${centerLogo(mask, sizePercent)}</mask><rect width="100" height="100" fill="white" mask="url(#logo)"/>`;
}

async function renderIcon(
  name: string,
  sizePixels: number,
  content: string,
): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="0 0 100 100">${content}</svg>`;
  await sharp(Buffer.from(svg)).toFile(`assets/${name}.png`);
}

const background = `<rect width="100" height="100" fill="${BACKGROUND_COLOR}"/>`;

await renderIcon("icon", 1024, background + centerLogo(logo, 72));
await renderIcon("splash-icon", 1024, centerLogo(logo, 100));
await renderIcon(
  "adaptive-icon",
  1024,
  centerLogo(logo, ADAPTIVE_LOGO_PERCENT),
);
await renderIcon(
  "monochrome-icon",
  1024,
  createSilhouette(ADAPTIVE_LOGO_PERCENT),
);
await renderIcon("notification-icon", 96, createSilhouette(96));
