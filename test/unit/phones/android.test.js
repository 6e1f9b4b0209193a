import fs from 'node:fs';
import { test } from 'node:test';
import { expect } from 'expect';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { STRINGS } from '../../../src/i18n/strings.js';
import { hue } from '../../../src/theme/look.js';
import { MARK_GLYPH } from '../../../src/theme/mark.js';
import { foundIn } from '../../support/sourceText.js';

const MAIN = 'android/app/src/main';

// Granted at installation; the manifest says what each is for.
const UNASKED =
    `ACCESS_NETWORK_STATE ACCESS_NOTIFICATION_POLICY INTERNET MODIFY_AUDIO_SETTINGS RECEIVE_BOOT_COMPLETED
    VIBRATE WAKE_LOCK`.split(/\s+/);

const text = (file) => fs.readFileSync(file, 'utf8');
const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true });
const xml = (file) => parser.parse(text(file));

const { manifest } = xml(`${MAIN}/AndroidManifest.xml`);
const gradle = text('android/app/build.gradle');
const resources = fs.readdirSync(`${MAIN}/res`, { recursive: true }).filter((name) => name.endsWith('.xml'));

const permissionsIn = (declaring, wanted = () => true) =>
    [declaring['uses-permission'] ?? []]
        .flat()
        .filter(wanted)
        .map(({ name }) => name.split('.').at(-1));

test('the manifest holds the permissions that the code asks for, and no others', () => {
    const asked = foundIn(['src/device/permissions.js'], /ANDROID\.(\w+)/g);
    expect(permissionsIn(manifest, ({ node }) => node !== 'remove').sort()).toEqual(
        [...asked, 'POST_NOTIFICATIONS', ...UNASKED].sort(),
    );
});

test('each permission that a library merges in is kept or removed by name', () => {
    const merged = Object.keys(JSON.parse(text('package.json')).dependencies)
        .flatMap((name) =>
            ['', 'New'].map((age) => `node_modules/${name}/android/src/main/AndroidManifest${age}.xml`),
        )
        .filter(fs.existsSync)
        .flatMap((file) => permissionsIn(xml(file).manifest));
    expect(merged).toContain('WRITE_EXTERNAL_STORAGE');
    expect(permissionsIn(manifest)).toEqual(expect.arrayContaining(merged));
});

test('a release has its own key and settings, no cleartext and no backups', () => {
    expect(manifest.application).toMatchObject({
        allowBackup: 'false',
        dataExtractionRules: '@xml/data_extraction_rules',
        usesCleartextTraffic: '${usesCleartextTraffic}',
    });
    expect(gradle).toMatch(/release {\s+signingConfig signingConfigs\.release/);
    expect(gradle).toContain('/dotenv.gradle');
});

test('the XML is well formed, and every resource and folder that it names exists', () => {
    const all = [`${MAIN}/AndroidManifest.xml`, ...resources.map((name) => `${MAIN}/res/${name}`)].map(text);
    const isDefined = ([, type, name]) =>
        resources.some((file) => file.startsWith(type) && file.endsWith(`/${name}.xml`)) ||
        all.some((file) => file.includes(`<${type} name="${name}"`));
    const named = [...all.join().matchAll(/[">]@(\w+)\/(?!abc_)(\w+)/g)];
    expect(all.map((file) => XMLValidator.validate(file)).filter((verdict) => verdict !== true)).toEqual([]);
    expect(named.filter((reference) => !isDefined(reference)).map(([whole]) => whole)).toEqual([]);
    expect(fs.existsSync(`android/app/${gradle.match(/assets\.srcDirs \+= "(.+)"/)[1]}/map/index.html`)).toBe(
        true,
    );
});

test('the name, mark and colours are the app’s own, and stay light', () => {
    const nameIn = (folder) => xml(`${MAIN}/res/${folder}/strings.xml`).resources.string['#text'];
    expect([nameIn('values'), nameIn('values-zh')]).toEqual([
        STRINGS.en.common.appName,
        STRINGS.zh.common.appName,
    ]);
    for (const colour of xml(`${MAIN}/res/values/colors.xml`).resources.color) {
        expect(colour['#text']).toBe(hue[colour.name]);
    }
    expect(text(`${MAIN}/res/drawable/ic_launcher_foreground.xml`)).toContain(MARK_GLYPH);
    expect(xml(`${MAIN}/res/values/styles.xml`).resources.style[0].parent).toContain('.Light.');
});
