import {relative, resolve} from 'node:path';
import reactNative from '@react-native/eslint-config/flat';
import ts from 'typescript';
import typescript from 'typescript-eslint';

const SOURCE = ['{src,server,dev}/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.ts'];
const NO_UNUSED_VARIABLES = [
  'error',
  {argsIgnorePattern: '^_', varsIgnorePattern: '^_'},
];

const folders = (...names) => `^(\\.\\.?/)+(src/)?(${names.join('|')})(/|$)`;
const STAND_INS = {
  regex: folders('dev', 'test', 'bench'),
  message: 'Stand-ins are handed in, never imported.',
};
const REACT = {
  regex: '^(react|nativewind|lucide|@react-|@tanstack)',
  message: 'This layer is plain TypeScript.',
};

/** The folders of src/ that each may import, besides itself and models/, i18n/ and lib/. */
const MAY_IMPORT = {
  models: [],
  i18n: [],
  themes: [],
  lib: ['themes', 'assets'],
  services: [],
  api: ['services'],
  data: ['api', 'services', 'themes', 'assets'],
  contexts: ['themes'],
  hooks: ['contexts', 'data', 'api'],
  components: ['contexts', 'hooks', 'themes'],
  screens: ['components', 'contexts', 'hooks', 'themes'],
  navigation: ['screens', 'components', 'contexts', 'hooks'],
};

/** Imports run one way. Types may be taken from anywhere, as they leave no code behind. */
const importDirection = {
  meta: {
    messages: {
      wrongWay: 'src/{{from}} may not import src/{{to}}.',
      server: 'The server imports only models/ and lib/.',
    },
  },
  create(context) {
    const layerOf = path =>
      relative(import.meta.dirname, path).match(/^src\/(\w+)/)?.[1];
    const from = layerOf(context.filename);
    const isServer = relative(import.meta.dirname, context.filename).startsWith(
      'server/',
    );
    function check({source, importKind, exportKind}) {
      const to =
        source?.value.startsWith('.') &&
        layerOf(resolve(context.filename, '..', source.value));
      if (
        !to ||
        to === from ||
        importKind === 'type' ||
        exportKind === 'type'
      ) {
        return;
      }
      const shared = from === 'models' ? [] : ['models', 'i18n', 'lib'];
      if (
        (isServer || MAY_IMPORT[from]) &&
        ![...shared, ...(MAY_IMPORT[from] ?? [])].includes(to)
      ) {
        context.report({
          node: source,
          messageId: isServer ? 'server' : 'wrongWay',
          data: {from, to},
        });
      }
    }
    return {
      ImportDeclaration: check,
      ExportNamedDeclaration: check,
      ExportAllDeclaration: check,
    };
  },
};

const TEXT_TYPE_FLAGS = [
  ts.TypeFlags.String,
  ts.TypeFlags.StringLiteral,
  ts.TypeFlags.TemplateLiteral,
  ts.TypeFlags.Number,
  ts.TypeFlags.NumberLiteral,
];

/** A browser draws text anywhere, but a phone only inside `Text`. It also catches the 0 of `count && <View />`. */
const noBareText = {
  meta: {messages: {bareText: 'A string or number must be inside Text.'}},
  create(context) {
    const services = context.sourceCode.parserServices;
    const isTextType = type =>
      TEXT_TYPE_FLAGS.includes(type.flags) && type.value !== '';
    function canRenderText(child) {
      if (child.type === 'JSXText') {
        return child.value.trim() !== '';
      }
      if (!child.expression || child.expression.type === 'JSXEmptyExpression') {
        return false;
      }
      const type = services.getTypeAtLocation(child.expression);
      const members = type.isUnion() ? type.types : [type];
      const isReactNode = members.some(
        ({symbol}) => symbol?.name === 'Iterable',
      );
      return !isReactNode && members.some(isTextType);
    }
    return {
      'JSXElement[openingElement.name.name!=/Text$/]'({children}) {
        for (const node of children.filter(canRenderText)) {
          context.report({node, messageId: 'bareText'});
        }
      },
    };
  },
};

/** Markup that works in a browser and not on a phone. */
const BROWSER_ONLY_MARKUP = [
  {
    selector: 'JSXAttribute[name.name="role"][value.value="alert"]',
    message:
      'A phone does not announce this role. Use AlertRegion or ErrorText.',
  },
  {
    selector:
      'JSXOpeningElement[name.name="Text"] > JSXAttribute[name.name="aria-live"]',
    message: 'A phone ignores aria-live on Text. Use LiveText.',
  },
];

const NOT_ON_HERMES = 'Hermes lacks this.';
const MISSING_GLOBALS =
  'Buffer TextDecoder URL URLSearchParams WebAssembly crypto document localStorage process structuredClone window'.split(
    ' ',
  );
const MISSING_PROPERTIES = [
  ...'toSorted formatToParts formatRange throwIfAborted isWellFormed toWellFormed'
    .split(' ')
    .map(property => ({property})),
  ...'Object.groupBy Map.groupBy Array.fromAsync Promise.withResolvers AbortSignal.timeout AbortSignal.any Intl.ListFormat Intl.Locale Intl.RelativeTimeFormat Intl.Segmenter Intl.DisplayNames Intl.DurationFormat'
    .split(' ')
    .map(name => {
      const [object, property] = name.split('.');
      return {object, property};
    }),
];

export default [
  {ignores: ['android', 'ios', '.cache']},
  ...reactNative,
  {
    rules: {
      'no-void': 'off',
      'jest/valid-expect': ['error', {maxArgs: 2}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/no-unused-vars': NO_UNUSED_VARIABLES},
  },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: {
      parserOptions: {project: true, tsconfigRootDir: import.meta.dirname},
    },
    rules: {
      ...Object.assign(
        {},
        ...typescript.configs.recommendedTypeChecked.map(({rules}) => rules),
      ),
      '@typescript-eslint/no-unused-vars': NO_UNUSED_VARIABLES,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // An interface's method may be async with nothing to wait for, and none uses `this`.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['{src,server}/**'],
    ignores: TESTS,
    plugins: {
      daykeel: {
        rules: {
          'import-direction': importDirection,
          'no-bare-text': noBareText,
        },
      },
    },
    rules: {
      'daykeel/import-direction': 'error',
      'no-console': 'error',
      'no-restricted-imports': ['error', {patterns: [STAND_INS]}],
    },
  },
  {
    files: ['src/{models,lib,api,data}/**'],
    ignores: TESTS,
    rules: {'no-restricted-imports': ['error', {patterns: [STAND_INS, REACT]}]},
  },
  {files: ['src/**/*.tsx'], rules: {'daykeel/no-bare-text': 'error'}},
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/components/Announcements.tsx'],
    rules: {'no-restricted-syntax': ['error', ...BROWSER_ONLY_MARKUP]},
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        ...MISSING_GLOBALS.map(name => ({name, message: NOT_ON_HERMES})),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map(missing => ({
          ...missing,
          message: NOT_ON_HERMES,
        })),
      ],
    },
  },
];
