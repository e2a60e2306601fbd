import type {SgNode} from '@ast-grep/napi';
import {expect, test} from 'vitest';
import {filesIn, read, readXml, syntaxTree} from './support/sources';

/** The parser marks what it skipped as an error, and what it made up as an empty leaf. */
function faults(node: SgNode): string[] {
  const {start, end} = node.range();
  return node.kind() === 'ERROR' || start.index === end.index
    ? [`line ${start.line + 1}: ${node.kind()} ${node.text().slice(0, 60)}`]
    : node.children().flatMap(faults);
}

const nativeFiles = (pattern: RegExp) => [
  ...filesIn('ios', pattern),
  ...filesIn('android', pattern),
];

test.each([
  ['Broken.swift', 'func total( -> Int { 1 }'],
  ['Unclosed.swift', 'enum Store { static func read() { run(1 }'],
  ['Broken.kt', 'fun total(: Int = 1'],
  ['Unclosed.kt', 'class Store {\n  fun read() {\n    run(1)\n}\n'],
])('the parser finds the fault in %s', (path, text) => {
  expect(faults(syntaxTree(path, text))).not.toEqual([]);
});

test.each(nativeFiles(/\.(swift|kt)$/))('%s parses', path => {
  expect(faults(syntaxTree(path))).toEqual([]);
});

test.each(nativeFiles(/\.(xml|plist|entitlements|xcprivacy|xcscheme)$/))(
  '%s is well-formed XML',
  path => {
    expect(() => readXml(path)).not.toThrow();
  },
);

test.each(nativeFiles(/\.kt$/))('%s lies in its package', path => {
  const folder = /\/java\/(.+)\/\w+\.kt$/.exec(path)?.[1];
  expect(read(path)).toContain(`package ${folder?.replaceAll('/', '.')}\n`);
});
