/** Regenerates src/assets/documentFonts.json. Run with `npx tsx dev/fonts/buildDocumentFonts.ts`. */
import {create, type Font} from 'fontkit';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import subsetFont from 'subset-font';
import {FONTS} from '../../src/themes/theme';

const ASSET_DIRECTORY = join(__dirname, '../../src/assets');
/**
 * Presentation forms are left out of the character map, so that a PDF maps joined
 * Arabic letters and ligatures back to the characters that a reader searches for.
 */
const EMBEDDED_CHARACTER = /[^\p{C}\uFB00-\uFEFF]/u;

async function buildFont(family: string): Promise<object> {
  const source = readFileSync(join(ASSET_DIRECTORY, 'fonts', `${family}.ttf`));
  const font = create(source) as Font;
  const codePoints = font.characterSet.filter(codePoint =>
    EMBEDDED_CHARACTER.test(String.fromCodePoint(codePoint)),
  );
  const characters = String.fromCodePoint(...codePoints);
  const subset = await subsetFont(source, characters, {targetFormat: 'woff2'});
  return {
    woff2: subset.toString('base64'),
    characters,
    // In thousandths of an em, one for each of `characters`.
    advances: codePoints.map(codePoint =>
      Math.round(
        (1000 * font.glyphForCodePoint(codePoint).advanceWidth) /
          font.unitsPerEm,
      ),
    ),
  };
}

async function writeFonts(): Promise<void> {
  const fonts = {
    regular: await buildFont(FONTS.regular),
    medium: await buildFont(FONTS.medium),
    semibold: await buildFont(FONTS.semibold),
  };
  writeFileSync(
    join(ASSET_DIRECTORY, 'documentFonts.json'),
    JSON.stringify(fonts),
  );
}

void writeFonts();
