import fs from 'node:fs';
import { test } from 'node:test';
import { expect } from 'expect';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import { STRINGS } from '../../../src/i18n/strings.js';
import { foundIn } from '../../support/sourceText.js';

const HANDLERS = 'node_modules/react-native-permissions/ios';

const text = (file) => fs.readFileSync(file, 'utf8');
const info = plist.parse(text('ios/Gongdao/Info.plist'));
const { objects } = xcode.project('ios/Gongdao.xcodeproj/project.pbxproj').parseSync().hash.project;
const handlers = text('ios/Podfile')
    .match(/setup_permissions\((.+)\)/)[1]
    .match(/\w+/g);

const all = (kind) => Object.values(objects[kind]).filter(({ isa }) => isa);

const stringsIn = (language) =>
    Object.fromEntries(
        [...text(`ios/Gongdao/${language}.lproj/InfoPlist.strings`).matchAll(/^"(\w+)" = "([^"]+)";$/gm)].map(
            (line) => line.slice(1),
        ),
    );

test('the Podfile compiles a handler for each permission that the code asks for, and no others', () => {
    const asked = foundIn(['src/device/permissions.js'], /(?:IOS\.|\bcheck(?=Location|Notifications))(\w+)/g);
    const plainly = (names) => new Set(names.map((name) => name.replaceAll('_', '').toLowerCase()));
    expect(plainly(handlers)).toEqual(plainly(asked));
});

test('each of them, the photo picker and calls have a purpose, and nothing else has', () => {
    const needed = handlers.flatMap(
        (name) =>
            text(`${HANDLERS}/${name}/RNPermissionHandler${name}.mm`).match(/NS\w+UsageDescription\w*/g) ??
            [],
    );
    expect(new Set(Object.keys(info).filter((key) => key.includes('UsageDescription')))).toEqual(
        new Set([...needed, 'NSPhotoLibraryUsageDescription', 'NSLocalNetworkUsageDescription']),
    );
});

test('the name and every purpose are in both languages', () => {
    const [en, zh] = [stringsIn('en'), stringsIn('zh-Hans')];
    expect(en).toEqual({
        ...Object.fromEntries(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))),
        ...info.NSLocationTemporaryUsageDescriptionDictionary,
        CFBundleDisplayName: STRINGS.en.common.appName,
    });
    expect(Object.keys(en).filter((key) => !/\p{Script=Han}/u.test(zh[key]))).toEqual([]);
    expect(zh.CFBundleDisplayName).toBe(STRINGS.zh.common.appName);
    // iOS tells an app that the phone is in Chinese only if the app says that it has Chinese.
    expect(info.CFBundleLocalizations).toContain('zh-Hans');
});

test('the project’s files exist, and its resources are copied', () => {
    const own = all('PBXFileReference')
        .map(({ path }) => path.replaceAll('"', ''))
        .filter((path) => /^(Gongdao|\.\.)\//.test(path));
    const copied = all('PBXResourcesBuildPhase')[0].files.map(
        ({ value }) => objects.PBXBuildFile[value].fileRef_comment,
    );
    expect(own).toContain('Gongdao/zh-Hans.lproj/InfoPlist.strings');
    expect(own.filter((path) => !fs.existsSync(`ios/${path}`))).toEqual([]);
    expect(copied).toEqual(
        expect.arrayContaining(['LaunchScreen.storyboard', 'Images.xcassets', 'map', 'InfoPlist.strings']),
    );
});

test('it is light, has its font and background fetch, and a release allows no cleartext', () => {
    expect(info).toMatchObject({
        UIUserInterfaceStyle: 'Light',
        UIAppFonts: fs.readdirSync('node_modules/@react-native-vector-icons/feather/fonts'),
        UIBackgroundModes: ['fetch'],
        BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    });
    const scripts = all('PBXNativeTarget')[0].buildPhases.map(
        ({ value }) => objects.PBXShellScriptBuildPhase[value]?.shellScript,
    );
    expect(scripts).toContainEqual(expect.stringContaining('NSAllowsLocalNetworking -bool NO'));
});

test('the icon is one that the App Store takes', async () => {
    const folder = 'ios/Gongdao/Images.xcassets/AppIcon.appiconset';
    const [{ filename }] = JSON.parse(text(`${folder}/Contents.json`)).images;
    expect(await sharp(`${folder}/${filename}`).metadata()).toMatchObject({
        width: 1024,
        height: 1024,
        hasAlpha: false,
    });
});
