import {buildImageHtml, parseImageMessage} from '../../src/lib/documents/html';
import type {ImageContent, PdfContent} from '../../src/models/export';
import {PDF_ENDPOINT_PATH} from '../preview/pdfEndpointPath';
import {
  createDocumentServices,
  type DeliveredFile,
  type DevDocumentServices,
} from '../standIns/documents';
import {chooseFiles} from './chooseFiles';

const OBJECT_URL_TTL_MS = 60_000;
const MESSAGE_BRIDGE =
  "<script>ReactNativeWebView={postMessage:data=>parent.postMessage(data,'*')}</script>";

async function renderPdf(content: PdfContent): Promise<Uint8Array> {
  const response = await fetch(PDF_ENDPOINT_PATH, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(content),
  });
  if (!response.ok) {
    throw new Error(`POST ${PDF_ENDPOINT_PATH} returned ${response.status}.`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

/** Runs the phone's web view page in a sandboxed frame. */
async function renderImage(content: ImageContent): Promise<string> {
  const frame = document.createElement('iframe');
  const listener = new AbortController();
  frame.hidden = true;
  frame.sandbox.add('allow-scripts');
  frame.srcdoc = buildImageHtml(content) + MESSAGE_BRIDGE;
  const message = await new Promise<string>(resolve => {
    window.addEventListener(
      'message',
      ({source, data}) =>
        source === frame.contentWindow && resolve(String(data)),
      {signal: listener.signal},
    );
    document.body.append(frame);
  });
  listener.abort();
  frame.remove();
  return parseImageMessage(message);
}

/** Sharing downloads the file; printing opens it in the browser's PDF viewer. */
function deliverFile({name, mimeType, bytes, delivery}: DeliveredFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new File([new Uint8Array(bytes)], name, {type: mimeType}),
  );
  if (delivery === 'print') {
    link.target = '_blank';
  } else {
    link.download = name;
  }
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_TTL_MS);
}

export function createBrowserDocumentServices(): DevDocumentServices {
  return createDocumentServices({
    renderPdf,
    renderImage,
    deliverFile,
    pickFile: async () => (await chooseFiles()).at(0),
  });
}
