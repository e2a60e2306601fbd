import {basename} from 'node:path';
import ts from 'typescript';
import {captures, filesIn, read} from './sources';

function readSpec(path: string) {
  const text = read(path);
  const members = ts
    .createSourceFile(path, text, ts.ScriptTarget.Latest, true)
    .statements.filter(ts.isInterfaceDeclaration)
    .filter(declaration => declaration.name.text === 'Spec')
    .flatMap(declaration => [...declaration.members]);

  return {
    moduleName: captures(text, /<Spec>\(\s*'(\w+)'/g)[0],
    /** The protocol and the abstract class that codegen makes. */
    generatedName: `${basename(path, '.ts')}Spec`,
    methods: members.filter(ts.isMethodSignature).map(method => ({
      name: method.name.getText(),
      isAsync: method.type?.getText().startsWith('Promise<'),
      parameters: method.parameters.map(parameter => ({
        name: parameter.name.getText(),
        type: parameter.type?.getText() ?? '',
      })),
    })),
  };
}

export const SPECS = filesIn('src/native/specs', /\/Native\w+\.ts$/).map(
  readSpec,
);
export type SpecMethod = (typeof SPECS)[number]['methods'][number];
