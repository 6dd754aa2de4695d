import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import { LANGUAGES } from '../src/i18n/languages';

const IOS_SOURCE_DIRECTORY = 'ios/Paperwick';
const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
const FONT_DIRECTORY = 'src/assets/fonts';

const readText = (filePath: string) => readFileSync(filePath, 'utf8');
const listFiles = (directory: string, extension: string) =>
  readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((name) => name.endsWith(extension));

function assertSameItems(actual: readonly string[], expected: readonly string[], description: string) {
  assert.deepEqual(
    [...actual].sort(),
    [...expected].sort(),
    `${description} must list ${expected.join(', ')}`,
  );
}

function readXml(filePath: string): string {
  const text = readText(filePath);
  const result = XMLValidator.validate(text);
  if (result !== true) throw new Error(`${filePath}:${result.err.line}: ${result.err.msg}`);
  return text;
}

const parseXml = (filePath: string) =>
  new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(readXml(filePath));

function checkXcodeProject(fontNames: string[]) {
  const { objects } = parseXcodeProject(readText('ios/Paperwick.xcodeproj/project.pbxproj'));
  const findObjects = (isa: string) => Object.values(objects).filter((object) => object.isa === isa);
  const listPhaseFiles = (isa: string) =>
    findObjects(isa)
      .flatMap((phase) => phase.files)
      .map((buildFileId) => objects[objects[buildFileId].fileRef]);
  const sources = listPhaseFiles('PBXSourcesBuildPhase');
  const resources = listPhaseFiles('PBXResourcesBuildPhase');
  const listResourceNames = (extension: string) =>
    resources.flatMap((file) => (file.path?.endsWith(extension) ? [path.basename(file.path)] : []));

  assertSameItems(
    sources.map((file) => path.basename(file.path)),
    listFiles(IOS_SOURCE_DIRECTORY, '.swift'),
    'The Sources phase',
  );
  assertSameItems(listResourceNames('.ttf'), fontNames, 'The Resources phase');
  const translations = resources.flatMap((file) => file.children ?? []).map((fileId) => objects[fileId]);
  assertSameItems(
    translations.map((file) => file.name),
    LANGUAGES,
    'InfoPlist.strings',
  );
  for (const file of [...sources, ...resources, ...translations].filter((file) => file.path))
    assert(existsSync(path.join('ios', file.path)), `The Xcode project references the missing ${file.path}`);

  const { version } = JSON.parse(readText('package.json'));
  for (const { buildSettings } of findObjects('XCBuildConfiguration'))
    assert.equal(
      buildSettings.MARKETING_VERSION ?? version,
      version,
      'MARKETING_VERSION differs from package.json',
    );
}

export function checkIosProject() {
  const fontNames = listFiles(FONT_DIRECTORY, '.ttf');
  plist.parse(readXml(`${IOS_SOURCE_DIRECTORY}/PrivacyInfo.xcprivacy`));
  const info = plist.parse(readXml(`${IOS_SOURCE_DIRECTORY}/Info.plist`));
  assertSameItems(info.UIAppFonts, fontNames, 'UIAppFonts');
  assertSameItems(info.CFBundleLocalizations, LANGUAGES, 'CFBundleLocalizations');

  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
  assert(
    readText(`${IOS_SOURCE_DIRECTORY}/${className}.swift`).includes(`class ${className}:`),
    `The scene manifest names the missing class ${className}`,
  );

  checkXcodeProject(fontNames);
  console.log(
    'iOS project: the property lists parse, and every source file, font and language is referenced',
  );
}

export function checkAndroidProject() {
  const resourceDirectory = `${ANDROID_SOURCE_DIRECTORY}/res`;
  const manifestPath = `${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`;
  const { application } = parseXml(manifestPath).manifest;
  assertSameItems(
    [application, application.activity].map((element) => `${element['android:name'].slice(1)}.kt`),
    listFiles(`${ANDROID_SOURCE_DIRECTORY}/java`, '.kt').map((name) => path.basename(name)),
    'The manifest',
  );

  const locales = parseXml(`${resourceDirectory}/xml/locale_config.xml`)['locale-config'].locale;
  assertSameItems(
    locales.map((locale) => locale['android:name']),
    LANGUAGES,
    'locale_config.xml',
  );

  const resourcePaths = listFiles(resourceDirectory, '');
  const xmlTexts = listFiles(resourceDirectory, '.xml').map((name) =>
    readXml(`${resourceDirectory}/${name}`),
  );
  const hasResource = (type: string, name: string) =>
    resourcePaths.some((file) => file.startsWith(type) && path.parse(file).name === name) ||
    xmlTexts.some((text) => text.includes(`<${type} name="${name}"`));
  // The abc_ prefix marks a resource of AppCompat.
  const references = [readText(manifestPath), ...xmlTexts].join('').matchAll(/@(\w+)\/(?!abc_)(\w+)/g);
  for (const [reference, type, name] of references)
    assert(hasResource(type, name), `The Android resource ${reference} is missing`);

  const assetDirectory = /assets\.srcDirs \+= "(.+)"/.exec(readText('android/app/build.gradle'))?.[1] ?? '';
  assert.equal(path.join('android/app', assetDirectory, 'fonts'), path.normalize(FONT_DIRECTORY));
  console.log(
    'Android project: the XML parses, and every source file, resource, font and language is referenced',
  );
}
