import {base64} from '@scure/base';
import {
  MIME_TYPES,
  type ExportDelivery,
  type ImageContent,
  type PdfContent,
} from '../../src/models/export';
import type {DocumentServices} from '../../src/services/documents';

export interface DeliveredFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  delivery: ExportDelivery;
}

/** The operations that differ between the browser, Node and unit tests. */
export interface DocumentBackend {
  renderPdf(content: PdfContent): Promise<Uint8Array>;
  /** Returns base64. */
  renderImage(content: ImageContent): Promise<string>;
  deliverFile(file: DeliveredFile): void;
  pickFile(): Promise<Blob | undefined>;
}

/** Mutable state that tests and the control panel set and inspect. */
export interface DocumentState {
  isDiskFull: boolean;
  cancelsShare: boolean;
  /** File contents by absolute path. */
  files: Map<string, Uint8Array>;
  /** Filled by the default `deliverFile`. */
  deliveredFiles: DeliveredFile[];
  /** Returned by the default `pickFile`; `undefined` cancels. */
  fileToPick?: Blob;
}

export interface DevDocumentServices extends DocumentServices {
  documentState: DocumentState;
}

const ROOT_PATH = '/exports';
const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);

/** Files are kept in memory. Without `overrides`, a rendered file holds its SVG source. */
export function createDocumentServices(
  overrides: Partial<DocumentBackend> = {},
): DevDocumentServices {
  const directoryNames = new Set<string>();
  const state: DocumentState = {
    isDiskFull: false,
    cancelsShare: false,
    files: new Map(),
    deliveredFiles: [],
  };
  const backend: DocumentBackend = {
    renderPdf: async ({pages}) => encodeText(pages.join('\n')),
    renderImage: async ({svg}) => base64.encode(encodeText(svg)),
    deliverFile: file => state.deliveredFiles.push(file),
    pickFile: async () => state.fileToPick,
    ...overrides,
  };

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (state.isDiskFull) {
      state.files.set(path, bytes.subarray(0, bytes.length / 2));
      throw new Error(`ENOSPC: no space left on device, write '${path}'`);
    }
    state.files.set(path, bytes);
  }

  function deliverFile(
    path: string,
    mimeType: string,
    delivery: ExportDelivery,
  ): void {
    const bytes = state.files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file '${path}'`);
    }
    const name = path.slice(path.lastIndexOf('/') + 1);
    backend.deliverFile({name, mimeType, bytes, delivery});
  }

  return {
    documentState: state,
    temporaryFiles: {
      async createDirectory(name) {
        directoryNames.add(name);
        return `${ROOT_PATH}/${name}`;
      },
      listDirectories: async () => [...directoryNames],
      async deleteDirectory(name) {
        directoryNames.delete(name);
        for (const path of state.files.keys()) {
          if (path.startsWith(`${ROOT_PATH}/${name}/`)) {
            state.files.delete(path);
          }
        }
      },
      writeFile: (path, data) =>
        writeBytes(path, typeof data === 'string' ? encodeText(data) : data),
      writeBase64: (path, data) => writeBytes(path, base64.decode(data)),
    },
    renderer: {
      renderPdf: async (content, outputPath) =>
        writeBytes(outputPath, await backend.renderPdf(content)),
      renderImage: backend.renderImage,
    },
    sharing: {
      async shareFile(path, mimeType) {
        if (state.cancelsShare) {
          return 'cancelled';
        }
        deliverFile(path, mimeType, 'share');
        return 'shared';
      },
      printPdf: async path => deliverFile(path, MIME_TYPES.pdf, 'print'),
    },
    filePicker: {
      async pickTextFile(maxBytes) {
        const file = await backend.pickFile();
        if (!file) {
          return {status: 'cancelled'};
        }
        return file.size > maxBytes
          ? {status: 'tooLarge'}
          : {status: 'picked', text: await file.text()};
      },
    },
  };
}
