import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { name as appName } from '../app.json';
import { DOWNLOAD_DIRECTORY } from 'Constants/storage';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const ANDROID_DIRECTORY = 'android/app/src/main';

const readProjectFile = (...segments) => readFileSync(path.join(PROJECT_DIRECTORY, ...segments), 'utf8');

it('autolinks the speech module on both platforms', () => {
    const cliArguments = ['node_modules/react-native/cli.js', 'config'];
    const { dependencies } = JSON.parse(execFileSync(process.execPath, cliArguments, { cwd: PROJECT_DIRECTORY }));

    expect(dependencies['on-device-speech'].platforms).toMatchObject({
        ios: { podspecPath: expect.stringContaining('OnDeviceSpeech.podspec') },
        android: { packageImportPath: 'import app.spellslip.speech.OnDeviceSpeechPackage;' }
    });
});

it('starts the component that index.js registers on both platforms', () => {
    expect(readProjectFile(ANDROID_DIRECTORY, 'java/app/spellslip/MainActivity.kt')).toContain(`= "${appName}"`);
    expect(readProjectFile('ios/Spellslip/SceneDelegate.swift')).toContain(`withModuleName: "${appName}"`);
});

it.each(readdirSync(path.join(PROJECT_DIRECTORY, 'res/fonts')))('links the font %s on both platforms', (fileName) => {
    expect(readdirSync(path.join(PROJECT_DIRECTORY, ANDROID_DIRECTORY, 'assets/fonts'))).toContain(fileName);
    expect(readProjectFile('ios/Spellslip/Info.plist')).toContain(`<string>${fileName}</string>`);
    expect(readProjectFile('ios/Spellslip.xcodeproj/project.pbxproj')).toContain(`${fileName} in Resources`);
});

it.each(['backup_rules.xml', 'data_extraction_rules.xml'])('excludes DOWNLOAD_DIRECTORY in %s', (fileName) => {
    const exclusions = readProjectFile(ANDROID_DIRECTORY, 'res/xml', fileName).match(/<exclude .*>/g);

    expect([...new Set(exclusions)]).toEqual([`<exclude domain="file" path="${DOWNLOAD_DIRECTORY}" />`]);
});

it('includes AsyncStorage, which holds the settings, in iOS backups', () => {
    expect(readProjectFile('ios/Spellslip/Info.plist')).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
});
