import {existsSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {parse as parseProject} from '@bacons/xcode/json';
import {parse as parsePlist} from 'plist';
import {describe, expect, test} from 'vitest';
import {readTypes, writtenTypes} from './support/catalogue';
import {captures, filesIn, read} from './support/sources';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  mainGroup?: string;
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, string>;
}

const projectText = read('ios/Daykeel.xcodeproj/project.pbxproj');
const objects = parseProject(projectText).objects as Record<
  string,
  ProjectObject
>;
const all = Object.values(objects);

function pathsUnder(id: string, folder: string): [string, string][] {
  const {path = '', children, sourceTree} = objects[id];
  // The SDK, the build's products and the pods are not in the repository.
  if (sourceTree !== '<group>' || path === 'Pods') {
    return [];
  }
  return children
    ? children.flatMap(child => pathsUnder(child, join(folder, path)))
    : [[id, join(folder, path)]];
}

const paths = new Map(
  all.flatMap(({mainGroup}) => (mainGroup ? pathsUnder(mainGroup, 'ios') : [])),
);

const listPhaseFiles = (targetName: string, phase: string) =>
  all
    .filter(({name}) => name === targetName)
    .flatMap(target => target.buildPhases ?? [])
    .filter(id => objects[id].isa === `PBX${phase}BuildPhase`)
    .flatMap(id => objects[id].files ?? [])
    .map(id => objects[id].fileRef ?? '')
    .map(id => paths.get(id) ?? objects[id].path);

const readPlist = (name: string) =>
  parsePlist(read(`ios/Daykeel/${name}`)) as Record<string, unknown>;
const info = readPlist('Info.plist');
const fonts = filesIn('src/assets/fonts', /\.ttf$/);

describe('the Xcode project', () => {
  test('defines every object that it refers to', () => {
    const ids = captures(projectText, /\b([0-9A-FX]{24})\b/g);
    expect(ids.filter(id => !objects[id])).toEqual([]);
  });

  const targetNames = ['Daykeel', 'DaykeelWidgets', 'DaykeelWatch'];

  test('compiles every source file', () => {
    const compiled = targetNames.flatMap(name =>
      listPhaseFiles(name, 'Sources'),
    );
    expect(new Set(compiled)).toEqual(
      new Set(filesIn('ios', /\.(swift|mm?)$/)),
    );
  });

  test.each(targetNames)('gives %s every shared type that it uses', name => {
    const sources = listPhaseFiles(name, 'Sources');
    const code = sources.map(read).join();
    const unavailable = filesIn('ios/Shared', /\.swift$/)
      .filter(path => !sources.includes(path))
      .flatMap(path => captures(read(path), /^(?:struct|enum) (\w+)/gm));
    expect(unavailable.filter(type => code.includes(type))).toEqual([]);
  });

  test('embeds the widget extension and the watch app', () => {
    expect(listPhaseFiles('Daykeel', 'CopyFiles')).toEqual([
      'DaykeelWidgets.appex',
      'DaykeelWatch.app',
    ]);
  });

  test('bundles the fonts, the images and the privacy manifest', () => {
    expect(listPhaseFiles('Daykeel', 'Resources')).toEqual(
      expect.arrayContaining([
        ...fonts,
        'ios/Daykeel/Images.xcassets',
        'ios/Daykeel/PrivacyInfo.xcprivacy',
      ]),
    );
    expect(info.UIAppFonts).toEqual(fonts.map(font => basename(font)));
  });

  test('names only files that exist', () => {
    const inSettings = all.flatMap(({buildSettings}) =>
      ['CODE_SIGN_ENTITLEMENTS', 'INFOPLIST_FILE', 'SWIFT_OBJC_BRIDGING_HEADER']
        .flatMap(key => buildSettings?.[key] ?? [])
        .map(path => join('ios', path)),
    );
    const images = filesIn('ios', /Contents\.json$/).flatMap(path =>
      captures(read(path), /"filename" ?: "(.+)"/g).map(name =>
        join(dirname(path), name),
      ),
    );
    const named = [...paths.values(), ...inSettings, ...images];
    expect(named.filter(path => !existsSync(path))).toEqual([]);
  });
});

describe('the iOS app', () => {
  test('explains each permission that it asks for, and location is not one', () => {
    const explained = Object.keys(info).filter(
      key => key.endsWith('UsageDescription') && info[key],
    );
    expect(explained).toEqual(
      expect.arrayContaining([
        'NSCameraUsageDescription',
        'NSHealthClinicalHealthRecordsShareUsageDescription',
        'NSHealthShareUsageDescription',
        'NSHealthUpdateUsageDescription',
        'NSPhotoLibraryAddUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]),
    );
    expect(Object.keys(info).join()).not.toContain('Location');
  });

  test('is entitled to HealthKit and its App Group, and not to iCloud', () => {
    const entitlements = readPlist('Daykeel.entitlements');
    expect(entitlements).toMatchObject({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.access': ['health-records'],
      'com.apple.developer.healthkit.background-delivery': true,
      'com.apple.security.application-groups': ['group.app.daykeel'],
    });
    expect(Object.keys(entitlements).join()).not.toMatch(/icloud|ubiquity/);
  });

  test('shares the App Group of the snapshot with the widgets', () => {
    const groups = captures(
      read('ios/Shared/SnapshotFile.swift'),
      /"(group\..+)"/g,
    );
    for (const name of [
      'Daykeel.entitlements',
      '../Widgets/Widgets.entitlements',
    ]) {
      expect(readPlist(name)).toMatchObject({
        'com.apple.security.application-groups': groups,
      });
    }
  });

  test('launches into a scene and opens daykeel:// links', () => {
    expect(info).toHaveProperty('UIApplicationSceneManifest');
    expect(info).toMatchObject({
      CFBundleURLTypes: [{CFBundleURLSchemes: ['daykeel']}],
    });
  });
});

describe('the HealthKit bridge', () => {
  test('can look up every type in the catalogue', () => {
    const lookup = read('ios/Daykeel/Health/HealthTypes.swift');
    const families = captures(lookup, /hasPrefix\("(\w+)"\)/g);
    const unknown = readTypes('ios').filter(
      ({name}) =>
        !lookup.includes(`"${name}"`) &&
        !families.some(family => name.startsWith(family)),
    );
    expect(unknown).toEqual([]);
  });

  test('is asked to write only what it can build and HealthKit lets apps write', () => {
    const writable =
      /^HK(Quantity|Category)TypeIdentifier(?!Apple|\w+Event$)|^HKStateOfMind$/;
    expect(
      writtenTypes('ios').filter(({name}) => !writable.test(name)),
    ).toEqual([]);
  });
});
