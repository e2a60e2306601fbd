import {SaxesParser} from 'saxes';
import {FileFault} from './imported';

export interface XmlElement {
  /** Without its prefix, which some devices never declare. */
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
}

/** Writes a file's bytes into the sink. */
export type ByteFeed = (sink: WritableStream<Uint8Array>) => Promise<unknown>;

export interface XmlReader {
  /**
   * Gets each element as it closes; the root's children have depth 1. An
   * element that is taken is not kept among its parent's children.
   */
  take(element: XmlElement, depth: number): boolean;
}

export class ForeignFile extends FileFault {
  constructor() {
    super('is neither an Apple Health export nor a GPX file.');
  }
}

/** Phones and watches write these, and the data around them is sound. */
const HARMLESS =
  /disallowed character\.|duplicate attribute|XML declaration must be at the start/;

/** Streams a document through the reader that its root element calls for. */
export async function readXml<Reader extends XmlReader>(
  feed: ByteFeed,
  readerFor: (root: string) => Reader | undefined,
): Promise<Reader> {
  const parser = new SaxesParser();
  const decoder = new TextDecoder();
  const open: XmlElement[] = [];
  let reader: Reader | undefined;

  function addText(text: string): void {
    if (open.length > 1 && open[open.length - 1].children.length === 0) {
      open[open.length - 1].text += text;
    }
  }

  parser.on('opentag', tag => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    reader ??= readerFor(name);
    if (!reader) {
      throw new ForeignFile();
    }
    open.push({name, attributes: tag.attributes, children: [], text: ''});
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => {
    const element = open.pop();
    if (element && open.length > 0 && !reader?.take(element, open.length)) {
      open[open.length - 1].children.push(element);
    }
  });
  parser.on('error', ({message}) => {
    if (!HARMLESS.test(message)) {
      throw reader
        ? new FileFault(`is damaged at line ${parser.line}. Export it again.`)
        : new ForeignFile();
    }
  });

  await feed(
    new WritableStream({
      write(bytes) {
        parser.write(decoder.decode(bytes, {stream: true}));
      },
    }),
  );
  if (!reader) {
    throw new ForeignFile();
  }
  if (open.length > 0) {
    throw new FileFault(
      `is cut short at line ${parser.line}. Copy or export it again.`,
    );
  }
  return reader;
}

export function childrenNamed(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter(child => child.name === name);
}
