// The entry of an OCR child process. It answers each PNG message with its lines of text.
import type {OcrLine} from './readLabel';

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

async function recogniseText(png: Buffer): Promise<void> {
  process.send?.(await (await engine).detect(png));
}

// A rejection ends the process, which the pool reports and replaces.
process.on('message', (png: Buffer) => void recogniseText(png));
process.on('disconnect', () => process.exit());
