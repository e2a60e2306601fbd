import {existsSync} from 'node:fs';
import {describe, expect, test} from 'vitest';
import {METRICS} from '../../src/models/catalogue';
import {WHOLE_SESSION_CODE} from '../../src/models/catalogue/sleep';
import {readTypes, writtenTypes} from './support/catalogue';
import {captures, filesIn, read, readXml, syntaxTree} from './support/sources';

const MAIN = 'android/app/src/main';
const CODE = `${MAIN}/java/app/daykeel`;

const manifest = readXml(`${MAIN}/AndroidManifest.xml`);
const elements = (tag: string) => [...manifest.getElementsByTagName(tag)];
const values = (tag: string, attribute = 'name') =>
  elements(tag).flatMap(
    element => element.getAttribute(`android:${attribute}`) ?? [],
  );

const permissions = (isRemoved: boolean) =>
  elements('uses-permission')
    .filter(
      item => (item.getAttribute('tools:node') === 'remove') === isRemoved,
    )
    .flatMap(item => item.getAttribute('android:name') ?? [])
    .map(name => name.replace('android.permission.', ''));

/** The keys of a Kotlin map that is written out in the source. */
function keysOf(file: string, table: string) {
  const declaration = syntaxTree(`${CODE}/health/${file}`).find({
    rule: {kind: 'property_declaration', regex: `val ${table}\\b`},
  });
  return new Set(captures(declaration?.text() ?? '', /"([\w.]+)" to\b/g));
}

describe('the Android manifest', () => {
  test('declares exactly the health permissions that the catalogue needs', () => {
    const needed = [
      ...readTypes('android').map(type => `health.READ_${type.permission}`),
      ...writtenTypes('android').map(type => `health.WRITE_${type.permission}`),
      // It cannot be requested: the user grants it from a route's consent screen.
      'health.READ_EXERCISE_ROUTES',
      // `WatchScheduler` requests it when sessions are first sent.
      'health.WRITE_PLANNED_EXERCISE',
    ];
    const declared = permissions(false).filter(name =>
      name.startsWith('health.'),
    );
    expect(new Set(declared)).toEqual(new Set(needed));
  });

  test('removes the location permissions that the map library adds', () => {
    expect(permissions(false).join()).not.toContain('LOCATION');
    expect(permissions(true)).toEqual(
      expect.arrayContaining([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
      ]),
    );
  });

  test('offers the rationale screen to both generations of Health Connect', () => {
    const answered = elements('intent-filter')
      .flatMap(filter => [...filter.getElementsByTagName('action')])
      .map(action => action.getAttribute('android:name'));
    expect(answered).toEqual(
      expect.arrayContaining([
        'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
        'android.intent.action.VIEW_PERMISSION_USAGE',
      ]),
    );
  });

  test('opens daykeel:// links and allows no backup', () => {
    expect(values('data', 'scheme')).toContain('daykeel');
    expect(values('application', 'allowBackup')).toEqual(['false']);
  });

  test('names only classes that exist', () => {
    const files = ['application', 'activity', 'service', 'receiver']
      .flatMap(tag => values(tag))
      .filter(name => name.startsWith('.'))
      .map(name => `${CODE}${name.replaceAll('.', '/')}.kt`);
    expect(files).toContain(`${CODE}/MainActivity.kt`);
    expect(files.filter(path => !existsSync(path))).toEqual([]);
  });
});

test.each([
  ['app', 'layout/health_rationale'],
  ['wear', 'layout/summary'],
])('every resource that the %s module uses is defined', (module, layout) => {
  const listFiles = (pattern: RegExp) =>
    [module, 'snapshot'].flatMap(name =>
      filesIn(`android/${name}/src/main`, pattern),
    );
  const xml = listFiles(/\.xml$/)
    .map(read)
    .join();
  const kotlin = listFiles(/\.kt$/).map(read).join();
  const names = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map(([, kind, name]) => `${kind}/${name}`);

  const defined = [
    ...names(listFiles(/./).join(), /res\/([a-z]+)[\w-]*\/(\w+)/g),
    ...names(xml, /<(?:string-)?(\w+) name="([\w.]+)"/g),
    ...names(xml, /@\+(id)\/(\w+)/g),
  ];
  const used = [
    ...names(xml, /[">]@(\w+)\/([\w.]+)/g),
    ...names(kotlin, /(?<![\w.])R\.(\w+)\.(\w+)/g),
  ].filter(name => !/AppCompat|\/abc_/.test(name));

  expect(used).toContain(layout);
  expect(used.filter(name => !defined.includes(name))).toEqual([]);
});

test('the Wear OS app has the phone app’s id and the capability that it looks for', () => {
  const [capability] = captures(
    read(`${CODE}/surfaces/SnapshotPublisherModule.kt`),
    /WATCH_CAPABILITY = "(.+)"/g,
  );
  const readId = (module: string) =>
    captures(read(`android/${module}/build.gradle`), /applicationId "(.+)"/g);
  expect(readId('wear')).toEqual(readId('app'));
  expect(read('android/wear/src/main/res/values/wear.xml')).toContain(
    `<item>${capability}</item>`,
  );
});

describe('the Health Connect bridge', () => {
  test('reads exactly the types in the catalogue', () => {
    const withoutRecord = ['History', 'Background', 'MedicalResource'];
    expect(
      new Set([...keysOf('RecordKinds.kt', 'RECORD_KINDS'), ...withoutRecord]),
    ).toEqual(new Set(readTypes('android').map(type => type.name)));
  });

  test.each([
    ['total', 'TOTALS'],
    ['spread', 'SPREADS'],
  ])('has the %s of each type that the store sums up', (summary, table) => {
    const names = Object.values(METRICS)
      .filter(
        metric => metric.summary === summary && metric.android?.aggregates,
      )
      .map(metric => metric.android?.name);
    expect(keysOf('Aggregates.kt', table)).toEqual(new Set(names));
  });

  test('writes every record and field that the user can log', () => {
    const names = writtenTypes('android').map(type => type.name.split('.'));
    const fields = captures(
      read(`${CODE}/health/EntryRecords.kt`),
      /(\w+) = \w+\("\1"\)/g,
    );
    expect(keysOf('EntryRecords.kt', 'RECORD_MAKERS')).toEqual(
      new Set(names.map(([record]) => record)),
    );
    expect(new Set(fields)).toEqual(
      new Set(names.flatMap(name => name.slice(1))),
    );
  });

  test('marks a whole sleep session as the catalogue expects', () => {
    expect(read(`${CODE}/health/RecordKinds.kt`)).toContain(
      `WHOLE_SESSION_CODE = ${WHOLE_SESSION_CODE}\n`,
    );
  });
});
