import {readdirSync, readFileSync} from 'node:fs';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

registerDynamicLanguage({kotlin, swift});

/** What CocoaPods, Xcode and Gradle leave beside the sources. */
const GENERATED = /^(\.|(Pods|build|DerivedData|xcuserdata)$)/;

export const filesIn = (folder: string, pattern: RegExp): string[] =>
  readdirSync(folder, {withFileTypes: true})
    .filter(entry => !GENERATED.test(entry.name))
    .flatMap(entry => {
      const path = `${folder}/${entry.name}`;
      return entry.isDirectory() ? filesIn(path, pattern) : path;
    })
    .filter(path => pattern.test(path))
    .sort();

export const read = (path: string) => readFileSync(path, 'utf8');

export const syntaxTree = (path: string, text = read(path)) =>
  parse(path.endsWith('.kt') ? 'kotlin' : 'swift', text).root();

export const readXml = (path: string) =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    read(path),
    'text/xml',
  );

/** The first group of every match. */
export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]);
