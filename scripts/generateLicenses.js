// Usage: npm run bundle && npm run licenses
// Writes res/licenses/index.json, which the Licenses page shows: one entry per font license in res/licenses, and one
// per package that is a dependency of the app or has a module in a release bundle.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const LICENSE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'res/licenses');
const PLATFORMS = ['ios', 'android'];
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps at the width of the screen. */
function readParagraphs(filePath) {
    const paragraphs = readFileSync(filePath, 'utf8').split(/\n\s*\n/);
    return paragraphs
        .map((paragraph) => paragraph.replace(/(\s|[-=]{4,})+/g, ' ').trim())
        .filter(Boolean)
        .join('\n\n');
}

function describeFont(fileName) {
    const text = readParagraphs(path.join(LICENSE_DIRECTORY, fileName));
    if (!/SIL Open Font License/i.test(text)) throw new Error(`${fileName} is not the SIL Open Font License`);
    const name = path.basename(fileName, '.txt').replace(/([a-z])([A-Z])/g, '$1 $2');
    return { name, license: 'OFL-1.1', text };
}

function describePackage(directory) {
    const { name, license, homepage } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
    const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
    const text = fileName
        ? readParagraphs(path.join(directory, fileName))
        : `Distributed under the ${license} license. See ${homepage ?? `https://www.npmjs.com/package/${name}`}`;
    return { name, license, text };
}

function listBundledModules(platform) {
    const sourceMapPath = path.join(PROJECT_DIRECTORY, 'build', platform, 'index.bundle.map');
    return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

function listPackageDirectories() {
    const bundledDirectories = PLATFORMS.flatMap(listBundledModules).flatMap(
        (modulePath) => modulePath.replaceAll(path.sep, '/').match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []
    );
    const linkedDirectories = Object.keys(dependencies).map((name) =>
        path.join(PROJECT_DIRECTORY, 'node_modules', name)
    );
    return [...new Set([...bundledDirectories, ...linkedDirectories])];
}

function generateLicenses() {
    const fonts = readdirSync(LICENSE_DIRECTORY)
        .filter((fileName) => fileName.endsWith('.txt'))
        .map(describeFont);
    const packages = listPackageDirectories().map(describePackage);
    const librariesByName = new Map(packages.map((library) => [library.name, library]));
    const libraries = [...librariesByName.keys()].sort().map((name) => librariesByName.get(name));

    writeFileSync(path.join(LICENSE_DIRECTORY, 'index.json'), `${JSON.stringify({ fonts, libraries }, null, 4)}\n`);
    console.log(`Wrote the licenses of ${fonts.length} fonts and ${libraries.length} libraries`);
}

generateLicenses();
