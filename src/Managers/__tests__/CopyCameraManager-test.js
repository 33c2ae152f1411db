import sharp from 'sharp';

import { createTestApp } from 'test/createTestApp';
import { restartApp } from 'test/tokenFixtures';
import { waitForQueue } from 'test/waitForQueue';

const VIEWPORT = { width: 360, height: 560 };
const PHOTO_SIZE = { width: 300, height: 400 };

let app;

beforeEach(async () => {
    app = await createTestApp();
});

const listPhotoFiles = () => [...app.fileSystem.entries.keys()].filter((path) => path.endsWith('.jpg'));
const getState = () => app.managers.copyCamera.store.getState();
const flushPromises = () => new Promise(setImmediate);

const cameraView = {
    async capturePhoto() {
        const uri = `${app.fileSystem.TemporaryDirectoryPath}/captured.jpg`;
        const image = sharp({ create: { ...PHOTO_SIZE, channels: 3, background: 'gray' } });
        await app.fileSystem.writeFile(uri, (await image.jpeg().toBuffer()).toString('base64'), 'base64');
        return { uri, photoSize: PHOTO_SIZE, streamSize: { width: 1920, height: 1080 } };
    }
};

const capturePhoto = () => app.managers.copyCamera.capturePhoto(cameraView, VIEWPORT);

async function enqueuePhoto(quantity) {
    await app.managers.printer.forgetPrinter();
    await capturePhoto();
    app.managers.copyCamera.printPhoto(quantity);
    return app.managers.printQueue.store.getState().jobs;
}

describe('capturing', () => {
    it('takes one photo for two simultaneous requests', async () => {
        await Promise.all([capturePhoto(), capturePhoto()]);

        expect(listPhotoFiles()).toHaveLength(1);
    });

    it('reports a photo that cannot be saved', async () => {
        app.fileSystem.faults.isDiskFull = true;

        await capturePhoto();

        expect(app.managers.notices.store.getState().notice.message).toMatch(/Couldn’t take the photo/);
    });

    it('accepts another attempt after a failure', async () => {
        jest.spyOn(cameraView, 'capturePhoto').mockRejectedValueOnce(new Error('The camera is closed'));
        await capturePhoto();

        await capturePhoto();

        expect(getState().step).toBe('crop');
    });
});

describe('printing', () => {
    it('prints one piece per copy', async () => {
        await capturePhoto();

        app.managers.copyCamera.printPhoto(2);
        await waitForQueue(app);

        expect(app.printerSimulator.getPieces()).toHaveLength(2);
    });

    it('ignores a repeated request for the same photo', async () => {
        await enqueuePhoto(1);

        app.managers.copyCamera.printPhoto(1);

        expect(app.managers.printQueue.store.getState().jobs).toHaveLength(1);
    });
});

describe('a photo file', () => {
    it('is deleted when it is discarded unprinted', async () => {
        await capturePhoto();

        await app.managers.copyCamera.discardPhoto();

        expect(listPhotoFiles()).toEqual([]);
    });

    it('is deleted when it is discarded during its capture', async () => {
        await Promise.all([capturePhoto(), app.managers.copyCamera.discardPhoto()]);

        expect(listPhotoFiles()).toEqual([]);
        expect(getState().photo).toBeNull();
    });

    it('is kept for its job when the page discards it', async () => {
        await enqueuePhoto(1);

        await app.managers.copyCamera.discardPhoto();

        expect(listPhotoFiles()).toHaveLength(1);
    });

    it('is deleted with the last of its jobs', async () => {
        const fileCounts = [];
        for (const job of await enqueuePhoto(2)) {
            app.managers.printQueue.removeJob(job.id);
            await flushPromises();
            fileCounts.push(listPhotoFiles().length);
        }

        expect(fileCounts).toEqual([1, 0]);
    });

    it('is deleted at the next launch when the process was killed before it had a job', async () => {
        await capturePhoto();

        app = await restartApp(app);

        expect(listPhotoFiles()).toEqual([]);
    });

    it('is kept across a launch while its job waits', async () => {
        await enqueuePhoto(1);

        app = await restartApp(app);

        expect(listPhotoFiles()).toHaveLength(1);
    });
});
