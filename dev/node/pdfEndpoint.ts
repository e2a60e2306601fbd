import type {IncomingMessage, ServerResponse} from 'node:http';
import {json} from 'node:stream/consumers';
import type {Plugin, PreviewServer, ViteDevServer} from 'vite';
import {z} from 'zod';
import {MIME_TYPES} from '../../src/models/export';
import {PDF_ENDPOINT_PATH} from '../preview/pdfEndpointPath';
import {renderPdf} from './renderFile';

const pdfContentSchema = z.object({
  format: z.literal('pdf'),
  title: z.string(),
  paper: z.enum(['a4', 'letter']),
  pages: z.array(z.string()),
});

async function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (request.headers['sec-fetch-site'] !== 'same-origin') {
    response.writeHead(403).end();
    return;
  }
  try {
    const pdf = await renderPdf(pdfContentSchema.parse(await json(request)));
    response.writeHead(200, {'content-type': MIME_TYPES.pdf}).end(pdf);
  } catch (error) {
    console.error(`PDF rendering failed: ${String(error)}`);
    response.writeHead(500).end();
  }
}

function mountEndpoint({middlewares}: ViteDevServer | PreviewServer): void {
  middlewares.use(
    PDF_ENDPOINT_PATH,
    (request, response) => void handleRequest(request, response),
  );
}

/** A Vite plugin that renders the preview's PDFs with Chromium. */
export function createPdfEndpointPlugin(): Plugin {
  return {
    name: 'daykeel-pdf-endpoint',
    configureServer: mountEndpoint,
    configurePreviewServer: mountEndpoint,
  };
}
