import fonts from '../../assets/documentFonts.json';
import {
  MIME_TYPES,
  type ImageContent,
  type PdfContent,
} from '../../models/export';
import {FONTS} from '../../themes/theme';
import {escapeXml} from '../escapeXml';
import type {FontWeight} from './text';

/* The HTML that a web view loads to render a PDF or an image. */

const HEAD = `<!doctype html><html lang="en"><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'; script-src 'unsafe-inline'">`;

/** WebKit decodes an SVG image's fonts and bitmaps only after its first draw. */
const REDRAW_INTERVAL_MS = 150;
const MAX_DRAW_COUNT = 12;

function buildFontCss(): string {
  const faces = (Object.keys(fonts) as FontWeight[]).map(
    weight =>
      `@font-face{font-family:${FONTS[weight]};src:url(data:font/woff2;base64,${fonts[weight].woff2})}`,
  );
  // `measureText` ignores kerning, and a ligature glyph makes "fi" unsearchable in some PDF readers.
  return `${faces.join('')}text{font-kerning:none;font-variant-ligatures:no-common-ligatures;text-rendering:geometricPrecision}.unligated{font-feature-settings:'rlig' 0}`;
}

export function buildPdfHtml({title, paper, pages}: PdfContent): string {
  const pageCss = `@page{size:${paper};margin:0}body{margin:0}body>svg{display:block}body>svg+svg{break-before:page;page-break-before:always}`;
  // An offscreen web view prints on load without a prior layout, so the fonts are requested explicitly.
  const fontLoader =
    '<script>document.fonts.forEach(font=>font.load())</script>';
  return `${HEAD}<title>${escapeXml(title)}</title><style>${buildFontCss()}${pageCss}</style>${fontLoader}<body>${pages.join('')}</body></html>`;
}

/** The page posts one message: the image as base64, or an empty string on failure. */
export function buildImageHtml({
  format,
  width,
  height,
  svg,
}: ImageContent): string {
  const source = svg.replace('>', `><style>${buildFontCss()}</style>`);
  const sourceLiteral = JSON.stringify(source).replace(/</g, '\\u003c');
  return `${HEAD}<script>
async function renderImage() {
  const image = new Image();
  image.src = 'data:image/svg+xml,' + encodeURIComponent(${sourceLiteral});
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = ${width};
  canvas.height = ${height};
  const context = canvas.getContext('2d', {willReadFrequently: true});
  let previous;
  for (let count = 0; count < ${MAX_DRAW_COUNT}; count++) {
    context.drawImage(image, 0, 0);
    const current = canvas.toDataURL('${MIME_TYPES[format]}', 0.92);
    if (current === previous) break;
    previous = current;
    await new Promise(resolve => setTimeout(resolve, ${REDRAW_INTERVAL_MS}));
  }
  return previous.split(',')[1];
}
addEventListener('load', () => renderImage().catch(() => '').then(data => ReactNativeWebView.postMessage(data)));
</script></html>`;
}

/** Returns the base64 data of a message posted by the page of `buildImageHtml`. */
export function parseImageMessage(message: string): string {
  if (message === '') {
    throw new Error('The web view failed to decode the SVG image.');
  }
  return message;
}
