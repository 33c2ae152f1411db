import fc from 'fast-check';

import { readCatalogFile, serializeValue, writeCatalogFile } from '../catalogFiles';
import { createFileAdapter } from 'Platform/createFileAdapter';
import { createFakeFileSystem } from 'test/fakes/createFakeFileSystem';

async function expectRoundTrip(value) {
    const files = createFileAdapter(createFakeFileSystem());
    await writeCatalogFile({ files, timeSlicer: { yieldIfDue() {} } }, 'file.json', serializeValue(value));
    expect(JSON.stringify(await readCatalogFile(files, 'file.json'))).toBe(JSON.stringify(value));
}

it('reads back any JSON value', () => fc.assert(fc.asyncProperty(fc.jsonValue(), expectRoundTrip)));

it('reads back values that span many fragments', () =>
    expectRoundTrip({ numbers: Array.from({ length: 30000 }, (_, index) => index), text: `a${'𝔪'.repeat(50000)}` }));
