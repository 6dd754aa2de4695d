import { renderAsync } from '@resvg/resvg-js';
import { z } from 'zod';
import type { SimulatedCoin } from './catalog.js';

const LOGO_SIZE_PX = 96;
const svgModuleSchema = z.object({ default: z.string() });

/** The coin's icon as a round PNG. An icon without a background of its own gets a white one. */
export async function renderLogo({ icon }: SimulatedCoin): Promise<Buffer> {
  const [type, fileName] = icon.filePath.split(':');
  const variant = icon.variants.includes('background') ? 'background' : icon.variants[0];
  const modulePath = `@web3icons/core/svgs/${type}s/${variant}/${fileName}.svg.js`;
  const { default: iconSvg } = svgModuleSchema.parse(await import(modulePath));
  const background =
    variant === 'background'
      ? ''
      : `<rect width="24" height="24" fill="${variant === 'mono' ? '#444' : '#fff'}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <clipPath id="round"><circle cx="12" cy="12" r="12"/></clipPath>
    <g clip-path="url(#round)">${background}${iconSvg}</g></svg>`;
  const image = await renderAsync(svg, {
    fitTo: { mode: 'width', value: LOGO_SIZE_PX },
    font: { loadSystemFonts: false },
  });
  return image.asPng();
}
