import { CURSOR_PATH, CURSOR_TIP, LOGO_GLYPH_PATH } from '@pc-mouse-control/presentation/vectors/brand';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listFiles, MODULE_MAIN_DIRECTORY } from './support/android-paths';
import { findElements, findNames, readRootElement, type XmlElement } from './support/android-xml';
import { findMatches, findSubclasses, kotlinSources } from './support/kotlin-modules';

const RESOURCE_DIRECTORY = path.join(MODULE_MAIN_DIRECTORY, 'res');

let application: XmlElement;

beforeAll(async () => {
  const manifest = await readRootElement(path.join(MODULE_MAIN_DIRECTORY, 'AndroidManifest.xml'));
  application = findElements(manifest, 'application')[0]!;
});

function findComponent(tagName: string, superclass: string) {
  const [className] = findSubclasses(superclass);
  return findElements(application, tagName).find(({ $ }) => $['android:name'] === className)!;
}

test.each([
  ['activity', ['Activity']],
  ['receiver', ['BroadcastReceiver']],
  ['service', ['AccessibilityService', 'Service']],
])('the manifest declares exactly the %s classes that Kotlin has', (tagName, superclasses) => {
  expect(findNames(application, tagName)).toEqual(superclasses.flatMap(findSubclasses));
});

test('only the system can bind the accessibility service', () => {
  const service = findComponent('service', 'AccessibilityService');
  expect(service.$['android:permission']).toBe('android.permission.BIND_ACCESSIBILITY_SERVICE');
  expect(findNames(service, 'intent-filter', 'action')).toEqual(['android.accessibilityservice.AccessibilityService']);
  expect(findElements(service, 'meta-data').map(({ $ }) => $)).toEqual([
    { 'android:name': 'android.accessibilityservice', 'android:resource': '@xml/pc_mouse_accessibility_service' },
  ]);
});

test('the accessibility service has exactly the capabilities that it uses', async () => {
  const { $ } = await readRootElement(path.join(RESOURCE_DIRECTORY, 'xml/pc_mouse_accessibility_service.xml'));
  expect($).toEqual({
    'xmlns:android': 'http://schemas.android.com/apk/res/android',
    'android:accessibilityEventTypes': 'typeWindowStateChanged',
    'android:accessibilityFeedbackType': 'feedbackGeneric',
    'android:accessibilityFlags': 'flagInputMethodEditor|flagRetrieveInteractiveWindows',
    'android:canPerformGestures': 'true',
    'android:canRetrieveWindowContent': 'true',
    'android:description': '@string/pc_mouse_service_description',
    'android:summary': '@string/pc_mouse_service_summary',
  });
});

test('the foreground service is private and of type connectedDevice', () => {
  expect(findComponent('service', 'Service').$).toMatchObject({
    'android:exported': 'false',
    'android:foregroundServiceType': 'connectedDevice',
  });
});

test('the share activity takes shared files, shared text and selected text', () => {
  const filters = findElements(findComponent('activity', 'Activity'), 'intent-filter').map((filter) => [
    findNames(filter, 'action'),
    findElements(filter, 'data').map(({ $ }) => $['android:mimeType']),
  ]);
  expect(filters).toEqual([
    [['android.intent.action.SEND', 'android.intent.action.SEND_MULTIPLE'], ['*/*']],
    [['android.intent.action.PROCESS_TEXT'], ['text/plain']],
  ]);
});

test('every resource that Kotlin or XML names exists', () => {
  const xmlPaths = listFiles(MODULE_MAIN_DIRECTORY, '.xml');
  const xmlText = xmlPaths.map((filePath) => readFileSync(filePath, 'utf8')).join('');
  const declaredNames = [
    ...xmlPaths.map((filePath) => `${path.basename(path.dirname(filePath))}/${path.basename(filePath, '.xml')}`),
    ...findMatches(xmlText, /<(\w+ name="\w+)"/g).map((match) => match.replace(' name="', '/')),
  ];
  const usedNames = [
    ...findMatches(xmlText, /"@(\w+\/\w+)"/g),
    ...kotlinSources
      .flatMap(({ text }) => findMatches(text, /[^.]\bR\.(\w+\.\w+)/g))
      .map((name) => name.replace('.', '/')),
  ];
  expect(usedNames).toContain('drawable/pc_mouse_cursor');
  expect(declaredNames).toEqual(expect.arrayContaining(usedNames));
});

test.each([
  ['pc_mouse_cursor', CURSOR_PATH],
  ['pc_mouse_notification', LOGO_GLYPH_PATH],
])('the drawable %s has the path that the app draws', async (name, expectedPath) => {
  const vector = await readRootElement(path.join(RESOURCE_DIRECTORY, `drawable/${name}.xml`));
  expect(findElements(vector, 'path').map(({ $ }) => $['android:pathData'])).toEqual([expectedPath]);
});

test('the overlay offsets the cursor by the position of its tip', () => {
  const offsets = kotlinSources.flatMap(({ text }) => findMatches(text, /TIP_OFFSET_RATIO = (\d+)f \/ 24f/g));
  expect({ x: Number(offsets), y: Number(offsets) }).toEqual(CURSOR_TIP);
});
