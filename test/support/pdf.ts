import {extractText} from 'unpdf';

/** Returns each page's text, with runs of whitespace collapsed to one space. */
export async function extractPdfPages(pdf: Uint8Array): Promise<string[]> {
  const {text} = await extractText(new Uint8Array(pdf));
  return text.map(page => page.replace(/\s+/g, ' '));
}
