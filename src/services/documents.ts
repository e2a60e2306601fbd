import type {ImageContent, PdfContent} from '../models/export';

/** Temporary files, in directories under an app-private cache root. */
export interface TemporaryFiles {
  /** Returns the new directory's absolute path. */
  createDirectory(name: string): Promise<string>;
  listDirectories(): Promise<string[]>;
  /** Recursive. */
  deleteDirectory(name: string): Promise<void>;
  /** A string is written as UTF-8. */
  writeFile(path: string, data: string | Uint8Array): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
}

/** Each method supports one call at a time. */
export interface Renderer {
  renderPdf(content: PdfContent, outputPath: string): Promise<void>;
  /** Returns the encoded image as base64. */
  renderImage(content: ImageContent): Promise<string>;
}

export type ShareResult = 'shared' | 'cancelled';

export interface Sharing {
  /** On Android the receiving app may read `path` after this resolves. */
  shareFile(path: string, mimeType: string): Promise<ShareResult>;
  /** Resolves once `path` is no longer needed, also when the user cancels. */
  printPdf(path: string, jobName: string): Promise<void>;
}

export type PickResult =
  | {status: 'picked'; text: string}
  | {status: 'cancelled'}
  | {status: 'tooLarge'};

export interface FilePicker {
  /** Reads the chosen file as UTF-8, unless it is larger than `maxBytes`. */
  pickTextFile(maxBytes: number): Promise<PickResult>;
}

export interface DocumentServices {
  temporaryFiles: TemporaryFiles;
  renderer: Renderer;
  sharing: Sharing;
  filePicker: FilePicker;
}
