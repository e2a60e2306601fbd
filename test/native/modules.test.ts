import {describe, expect, test} from 'vitest';
import {captures, filesIn, read} from './support/sources';
import {SPECS, type SpecMethod} from './support/specs';

const shims = filesIn('ios', /\.mm$/).map(read);
const swiftFiles = filesIn('ios', /\.swift$/).map(read);
const kotlinFiles = filesIn('android', /\.kt$/).map(read);

/** The first argument has no label of its own. */
const selector = (name: string, labels: string[]) =>
  name + labels.map((label, index) => (index ? `${label}:` : ':')).join('');

const wantedSelector = ({name, parameters, isAsync}: SpecMethod) =>
  selector(name, [
    ...parameters.map(parameter => parameter.name),
    ...(isAsync ? ['resolve', 'reject'] : []),
  ]);

/** Of a method's heading or of a message, with or without arguments. */
const selectorIn = (text: string) =>
  captures(text, /(\w+:)(?!:)/g).join('') || text.trim();

const definedSelectors = (shim: string) =>
  captures(shim, /^- \([^)]+\)([^{;]+)\{/gm).map(selectorIn);

const swiftSelectors = (source: string) =>
  [...source.matchAll(/@objc (?:static )?func (\w+)\(([^{]*)\{/g)].map(
    ([, name, parameters]) =>
      // Swift folds a first label into the name, which no shim expects.
      selector(
        /^\s*[_)]/.test(parameters) ? name : `${name}With`,
        captures(parameters, /(?:^|,)\s*(\w+)(?: \w+)?:/g),
      ),
  );

const KOTLIN_TYPES: Record<string, string> = {
  string: 'String',
  number: 'Double',
  boolean: 'Boolean',
};

function wantedSignature({name, parameters, isAsync}: SpecMethod) {
  if (name === 'getConstants') {
    return 'getTypedExportedConstants()';
  }
  const types = parameters.map(
    ({type}) =>
      KOTLIN_TYPES[type.replace(' | null', '')] ??
      (/\[\]$|^(Readonly)?Array</.test(type) ? 'ReadableArray' : 'ReadableMap'),
  );
  return `${name}(${[...types, ...(isAsync ? ['Promise'] : [])].join()})`;
}

const overriddenSignatures = (source: string) =>
  [...source.matchAll(/override fun (\w+)\(([^)]*)\)/g)].map(
    ([, name, parameters]) =>
      `${name}(${captures(parameters, /: (\w+)/g).join()})`,
  );

const missing = (wanted: string[], found: string[]) =>
  wanted.filter(item => !found.includes(item));

test('codegen is pointed at the specs, under the names that the native code imports', () => {
  expect(SPECS.map(spec => spec.moduleName)).toContain('HealthStoreBridge');
  expect(JSON.parse(read('package.json'))).toHaveProperty('codegenConfig', {
    name: 'DaykeelSpecs',
    type: 'modules',
    jsSrcsDir: 'src/native/specs',
    android: {javaPackageName: 'app.daykeel.specs'},
  });
});

describe.each(SPECS)('$moduleName', ({moduleName, generatedName, methods}) => {
  const shim =
    shims.find(text => text.includes(`RCT_EXPORT_MODULE(${moduleName})`)) ?? '';

  test('has every method on iOS, under the selector that codegen calls', () => {
    expect(methods).not.toEqual([]);
    expect(shim).toContain(`${generatedName}JSI`);
    expect(
      missing(methods.map(wantedSelector), definedSelectors(shim)),
    ).toEqual([]);
  });

  test('calls only Swift methods that exist', () => {
    const calls = swiftFiles.flatMap(source =>
      captures(source, /@objc final class (\w+)/g).flatMap(name =>
        captures(shim, new RegExp(`\\[${name}\\s([^;]+)\\];`, 'g'))
          .map(selectorIn)
          .map(sent => ({sent, known: swiftSelectors(source)})),
      ),
    );
    expect(calls).not.toEqual([]);
    for (const {sent, known} of calls) {
      expect(known).toContain(sent);
    }
  });

  // Codegen makes no Android class for a module whose name ends in IOS.
  if (moduleName.endsWith('IOS')) {
    return;
  }

  test('has every method on Android, with the types that codegen declares', () => {
    const source = kotlinFiles.find(text => text.includes(`${generatedName}(`));
    expect(
      missing(methods.map(wantedSignature), overriddenSignatures(source ?? '')),
    ).toEqual([]);
  });

  test('is in the Android package', () => {
    expect(
      read('android/app/src/main/java/app/daykeel/DaykeelPackage.kt'),
    ).toContain(`${generatedName}.NAME to`);
  });
});
