import ts from 'typescript';
import {describe, expect, test} from 'vitest';
import surfacesText from '../../src/i18n/locales/en/surfaces.json';
import {metricName} from '../../src/lib/health/names';
import {getReportName} from '../../src/lib/reports/names';
import {GOAL_METRICS} from '../../src/models/goal';
import {REPORT_IDS} from '../../src/models/report';
import {FIGURE_IDS, SNAPSHOT_VERSION} from '../../src/models/snapshot';
import {captures, read, readXml} from './support/sources';

const KOTLIN_DIRECTORY = 'android/snapshot/src/main/java/app/daykeel/snapshot';
const swift = read('ios/Shared/Snapshot.swift');
const kotlin = read(`${KOTLIN_DIRECTORY}/Snapshot.kt`);

/** TypeScript types in Swift's spelling. A type that is not listed is a string. */
function toSwiftType(type: string) {
  if (type.endsWith('[]')) {
    return `[${type.slice(0, -2)}]`;
  }
  const primitives = {number: 'Double', Instant: 'Double', boolean: 'Bool'};
  return type.startsWith('Snapshot') ? type : (primitives[type] ?? 'String');
}

const MODEL_TYPES = ts
  .createSourceFile(
    '',
    read('src/models/snapshot.ts'),
    ts.ScriptTarget.Latest,
    true,
  )
  .statements.filter(ts.isInterfaceDeclaration)
  .map(declaration => ({
    name: declaration.name.text,
    fields: declaration.members
      .filter(ts.isPropertySignature)
      .map(
        ({name, type, questionToken}) =>
          `${name.getText()}: ${toSwiftType(type.getText())}${questionToken ? '?' : ''}`,
      ),
  }));

const KOTLIN_GETTER_TYPES = {
  String: 'String',
  StringOrNull: 'String?',
  Double: 'Double',
  DoubleOrNull: 'Double?',
  Long: 'Double',
  Boolean: 'Bool',
};

function listKotlinFields(className: string) {
  const [body] = captures(
    kotlin,
    new RegExp(`class ${className}\\(json: JSONObject\\) \\{([^}]+)`, 'g'),
  );
  const reads = body.matchAll(
    /(?:(Snapshot\w+)\()?json\.get(\w+)\("(\w+)"\)(?:\.mapObjects\(::(\w+))?/g,
  );
  return [...reads].map(
    ([, wrapper, getter, key, element]) =>
      `${key}: ${element ? `[${element}]` : (wrapper ?? KOTLIN_GETTER_TYPES[getter])}`,
  );
}

test.each(MODEL_TYPES)(
  'Swift declares exactly the fields of $name',
  ({name, fields}) => {
    const [body] = captures(
      swift,
      new RegExp(`struct ${name}:[^{]+\\{([^}]+)`, 'g'),
    );
    expect(captures(body, /let (.+)/g)).toEqual(fields);
  },
);

// On Android the live activity is a notification, which TypeScript builds.
test.each(MODEL_TYPES.filter(({name}) => name !== 'LiveActivityState'))(
  'Kotlin reads only fields of $name, with their types',
  ({name, fields}) => {
    const actual = listKotlinFields(name);
    expect(actual).not.toEqual([]);
    expect(actual.filter(field => !fields.includes(field))).toEqual([]);
  },
);

test('both readers accept the version that the app writes', () => {
  expect(swift).toContain(`supportedVersion: Double = ${SNAPSHOT_VERSION}\n`);
  expect(kotlin).toContain(`SUPPORTED_VERSION = ${SNAPSHOT_VERSION}\n`);
});

test.each([
  ['ios/Shared/GoalViews.swift', /^ {2}"(\w+)": "/gm],
  [`${KOTLIN_DIRECTORY}/Drawings.kt`, /"(\w+)" to R\.drawable/g],
])('%s has an icon for every goal', (path, pattern) => {
  expect(captures(read(path), pattern)).toEqual([...GOAL_METRICS, 'paused']);
});

describe('voice shortcuts', () => {
  test('App Intents offer every report and figure under its name in the app', () => {
    const options = read('ios/Daykeel/Surfaces/IntentOptions.swift');
    expect(captures(options, /^ {4}\.(.+),$/gm)).toEqual([
      ...REPORT_IDS.map(id => `${id}: "${getReportName(id)}"`),
      ...FIGURE_IDS.map(id => `${id}: "${metricName(id)}"`),
    ]);
  });

  test.each(['openReport', 'readLastWorkout', 'getFigure', 'exportReport'])(
    'the phrase that Settings lists for %s is one of Siri’s',
    shortcut => {
      const phrases = read('ios/Daykeel/Surfaces/Intents.swift')
        .replaceAll('\\(.applicationName)', 'Daykeel')
        .replace(/\\\(\\\.\$\w+\)/g, '{{name}}');
      expect(phrases).toContain(`"${surfacesText.voice[shortcut].ios}"`);
    },
  );

  test.each([
    ['OPEN_APP_FEATURE', REPORT_IDS],
    ['GET_HEALTH_OBSERVATION', FIGURE_IDS],
  ])('Android binds %s to every id', (capability, expected) => {
    const xml = readXml('android/app/src/main/res/xml/shortcuts.xml');
    const actual = [...xml.getElementsByTagName('shortcut')]
      .filter(item => item.getElementsByTagName('intent').length === 0)
      .filter(item => item.toString().includes(capability))
      .map(item => item.getAttribute('android:shortcutId'));
    expect(new Set(actual)).toEqual(new Set(expected));
  });
});
