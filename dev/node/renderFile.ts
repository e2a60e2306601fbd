import type {Page} from '@playwright/test';
import {
  buildImageHtml,
  buildPdfHtml,
  parseImageMessage,
} from '../../src/lib/documents/html';
import type {
  FileContent,
  ImageContent,
  PdfContent,
} from '../../src/models/export';
import {findChromium} from './chromium';

const MESSAGE_BRIDGE =
  '<script>message=new Promise(postMessage=>ReactNativeWebView={postMessage})</script>';

/** Launches Chromium for the duration of `render`, so that the process can exit afterwards. */
async function runInChromium<Result>(
  render: (page: Page) => Promise<Result>,
): Promise<Result> {
  const executablePath = findChromium();
  const {chromium} = await import('@playwright/test');
  const browser = await chromium.launch({
    executablePath,
    args: ['--disable-gpu'],
  });
  try {
    return await render(await browser.newPage({offline: true}));
  } finally {
    await browser.close();
  }
}

export function renderPdf(content: PdfContent): Promise<Uint8Array> {
  return runInChromium(async page => {
    await page.setContent(buildPdfHtml(content));
    return new Uint8Array(await page.pdf({preferCSSPageSize: true}));
  });
}

function renderImage(content: ImageContent): Promise<Uint8Array> {
  return runInChromium(async page => {
    await page.setContent(buildImageHtml(content) + MESSAGE_BRIDGE);
    const message = await page.evaluate<string>('message');
    return Buffer.from(parseImageMessage(message), 'base64');
  });
}

/** Returns what the phone would write for `content`, with Chromium in place of its web view. */
export async function renderFile(
  content: FileContent,
): Promise<string | Uint8Array> {
  if ('pages' in content) {
    return renderPdf(content);
  }
  return 'svg' in content ? renderImage(content) : content.data;
}
