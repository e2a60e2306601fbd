// The entry of an OCR child process. It answers each uploaded photo with a `PhotoResult`.
import type {OcrLine} from './readLabel';
import {readPhoto} from './readPhoto';

interface OcrEngine {
  detect(image: Buffer): Promise<OcrLine[]>;
}

/** Not a literal import: under this project's `react-native` condition, the package's types resolve to sources that do not compile. */
const OCR_PACKAGE = '@gutenye/ocr-node';

async function loadEngine(): Promise<OcrEngine> {
  const {default: Ocr} = (await import(OCR_PACKAGE)) as {
    default: {create(options: object): Promise<OcrEngine>};
  };
  return Ocr.create({onnxOptions: {intraOpNumThreads: 1, logSeverityLevel: 3}});
}

const engine = loadEngine();

async function handleUpload(upload: Buffer): Promise<void> {
  process.send?.(
    await readPhoto(upload, async png => (await engine).detect(png)),
  );
}

// A rejection ends the process, which the pool reports and replaces.
process.on('message', (upload: Buffer) => void handleUpload(upload));
process.on('disconnect', () => process.exit());
