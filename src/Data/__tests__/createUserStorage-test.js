import * as v from 'valibot';

import { createUserStorage } from '../createUserStorage';
import { createFileAdapter } from 'Platform/createFileAdapter';
import { createFakeFileSystem } from 'test/fakes/createFakeFileSystem';
import { createFakeKeyValueStorage } from 'test/fakes/createFakeKeyValueStorage';

const schema = v.object({ name: v.string() });
const clock = { getTime: () => 7 };

async function openDocument(fileSystem = createFakeFileSystem()) {
    const files = createFileAdapter(fileSystem);
    await files.createDirectory('user');
    const onProblem = jest.fn();
    const userStorage = createUserStorage({ files, clock }, onProblem);
    const document = userStorage.openJsonFile('sample.json', schema);
    return { fileSystem, files, onProblem, userStorage, document, data: await document.loadData() };
}

async function openDocumentWithText(text) {
    const { fileSystem, files } = await openDocument();
    await files.writeText('user/sample.json', text);
    return openDocument(fileSystem);
}

describe('JSON file', () => {
    it('loads null when nothing is stored', async () => {
        expect((await openDocument()).data).toBeNull();
    });

    it('round-trips non-ASCII text', async () => {
        const { fileSystem, document } = await openDocument();

        await document.saveData({ name: 'Jötun 🐉' });

        expect((await openDocument(fileSystem)).data).toEqual({ name: 'Jötun 🐉' });
    });

    it('stores the last of several concurrent saves', async () => {
        const { fileSystem, document } = await openDocument();

        await Promise.all(['a', 'b', 'c'].map((name) => document.saveData({ name })));

        expect((await openDocument(fileSystem)).data).toEqual({ name: 'c' });
    });

    describe.each(['ios', 'android'])('on %s', (platform) => {
        it.each([
            [0, 'previous'],
            [1, 'next'],
            [2, 'next']
        ])('after termination at write step %i loads the %s content', async (stepIndex, expectedName) => {
            const { fileSystem, document } = await openDocument(createFakeFileSystem({ platform }));
            await document.saveData({ name: 'previous' });

            fileSystem.faults.mutationLimit = fileSystem.getMutationCount() + stepIndex;
            await document.saveData({ name: 'next' });

            const { data } = await openDocument(createFakeFileSystem({ platform, entries: fileSystem.entries }));
            expect(data).toEqual({ name: expectedName });
        });

        it.each([0, 1, 2])('keeps an unmoved pending file when the next save stops at step %i', async (stepIndex) => {
            const { fileSystem, files } = await openDocument(createFakeFileSystem({ platform }));
            await files.writeText('user/sample.json', '{"formatVersion":1,"da');
            await files.writeText('user/sample.json.pending', '{"formatVersion":1,"data":{"name":"pending"}}');
            const { document } = await openDocument(fileSystem);

            fileSystem.faults.mutationLimit = fileSystem.getMutationCount() + stepIndex;
            await document.saveData({ name: 'next' });

            expect((await openDocument(fileSystem)).data).toEqual({ name: 'pending' });
        });
    });

    it('reports a save that fails on a full disk', async () => {
        const { fileSystem, document, onProblem } = await openDocument();
        fileSystem.faults.isDiskFull = true;

        await document.saveData({ name: 'a' });

        expect(onProblem).toHaveBeenCalledWith({ kind: 'saveFailed', name: 'user/sample.json' });
    });

    it('retries a failed save on flush', async () => {
        const { fileSystem, document, userStorage } = await openDocument();
        fileSystem.faults.isDiskFull = true;
        await document.saveData({ name: 'a' });
        fileSystem.faults.isDiskFull = false;

        await userStorage.flushDocuments();

        expect((await openDocument(fileSystem)).data).toEqual({ name: 'a' });
    });

    describe.each([
        ['malformed JSON', '{"formatVersion":1,"da', 'unreadable'],
        ['data that fails the schema', '{"formatVersion":1,"data":{"name":3}}', 'unreadable'],
        ['a newer format version', '{"formatVersion":2,"data":{"name":"a"}}', 'newerVersion']
    ])('with %s', (description, text, kind) => {
        it('reports the problem', async () => {
            const { onProblem } = await openDocumentWithText(text);

            expect(onProblem).toHaveBeenCalledWith({ kind, name: 'user/sample.json' });
        });

        it('keeps the content after a later save', async () => {
            const { document, files } = await openDocumentWithText(text);

            await document.saveData({ name: 'b' });

            expect(await files.readText(`user/sample.json.${kind}-7`)).toBe(text);
        });
    });
});

describe('storage key', () => {
    it('archives an unreadable value under another key', async () => {
        const keyValueStorage = createFakeKeyValueStorage(new Map([['sample', 'not JSON']]));

        await createUserStorage({ keyValueStorage, clock }, jest.fn()).openStorageKey('sample', schema).loadData();

        expect([...keyValueStorage.entries]).toEqual([['sample.unreadable-7', 'not JSON']]);
    });
});
