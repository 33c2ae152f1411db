import { setImmediate as flushTasks } from 'node:timers/promises';

import { createCatalogFixture, createDownloadedFixture } from 'test/createCatalogFixture';

const getUrl = (index) => `https://cards.scryfall.io/normal/front/a/b/ab-${index}.jpg?1`;
const IMAGE_URL = getUrl(0);

/** Fills the queue of visible images with requests that stay open until `releaseReplies` is called. */
async function createBusyFixture() {
    const fixture = await createCatalogFixture();
    let releaseReplies;
    const release = new Promise((resolve) => {
        releaseReplies = resolve;
    });
    fixture.network.interceptRequest = (url, sendRequest) =>
        url === IMAGE_URL ? sendRequest() : release.then(sendRequest);
    for (let index = 1; index <= 10; index++) fixture.images.cacheImage(getUrl(index));
    await flushTasks();
    return { ...fixture, releaseReplies };
}

it('stores the body at the path that it resolves', async () => {
    const { images, adapters } = await createCatalogFixture();

    const path = await images.cacheImage(IMAGE_URL);

    expect(atob(await adapters.files.readBase64(path))).toMatch(/^\x89PNG/);
});

it('shares one download between requests of any priority', async () => {
    const { images, network } = await createCatalogFixture();

    await Promise.all([
        images.prefetchImage(IMAGE_URL),
        images.cacheImage(IMAGE_URL),
        images.cacheImage(IMAGE_URL, { isUrgent: true })
    ]);

    expect(network.requests).toHaveLength(1);
});

it('knows a cached image after a restart', async () => {
    const fixture = await createCatalogFixture();
    const path = await fixture.images.cacheImage(IMAGE_URL);

    expect((await fixture.restartFixture()).images.getCachedPath(IMAGE_URL)).toBe(path);
});

it('keeps an image when an update changes the timestamp of its address', async () => {
    const { images } = await createCatalogFixture();
    const path = await images.cacheImage(IMAGE_URL);

    expect(images.getCachedPath(IMAGE_URL.replace('?1', '?2'))).toBe(path);
});

it('passes the path of a photo through', async () => {
    const { images } = await createCatalogFixture();

    expect(await images.cacheImage('user/photos/a.jpg')).toBe('user/photos/a.jpg');
});

it.each([
    ['an error body', () => Response.json({ object: 'error' }, { status: 400 })],
    ['an HTML page with status 200', () => new Response('<html></html>')],
    ['a JPEG without its end', () => new Response(new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0]))]
])('does not cache %s', async (_, createReply) => {
    const fixture = await createCatalogFixture();
    fixture.network.interceptRequest = createReply;

    expect(await fixture.images.prefetchImage(IMAGE_URL)).toBeNull();
    expect((await fixture.restartFixture()).images.getCachedPath(IMAGE_URL)).toBeNull();
});

it('does not cache a file that a full disk cut short', async () => {
    const fixture = await createCatalogFixture({ platform: 'android' });
    await fixture.images.cacheImage(getUrl(1));
    fixture.fileSystem.faults.isDiskFull = true;

    await expect(fixture.images.cacheImage(IMAGE_URL)).rejects.toThrow('ENOSPC');
    expect((await fixture.restartFixture()).images.getCachedPath(IMAGE_URL)).toBeNull();
});

it('downloads an image that failed earlier', async () => {
    const { images, network } = await createCatalogFixture();
    network.isOffline = true;
    await images.prefetchImage(IMAGE_URL);
    network.isOffline = false;

    expect(await images.prefetchImage(IMAGE_URL)).not.toBeNull();
});

it('downloads four visible images at a time', async () => {
    const { network } = await createBusyFixture();

    expect(network.requests).toHaveLength(4);
});

it('downloads an urgent image while the same image waits in the queue', async () => {
    const { images } = await createBusyFixture();
    images.cacheImage(IMAGE_URL);

    expect(await images.cacheImage(IMAGE_URL, { isUrgent: true })).toBe(images.getCachedPath(IMAGE_URL));
});

it('drops a queued request whose signal is aborted', async () => {
    const { images, releaseReplies } = await createBusyFixture();
    const controller = new AbortController();
    const request = images.cacheImage(IMAGE_URL, { signal: controller.signal });

    controller.abort();
    releaseReplies();

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});

it('removes every downloaded image', async () => {
    const { images } = await createCatalogFixture();
    await images.cacheImage(IMAGE_URL);

    await images.clearImages();

    expect(images.getCachedPath(IMAGE_URL)).toBeNull();
    expect(images.store.getState()).toMatchObject({ imageCount: 0, storedBytes: 0 });
});

describe('downloading all token art', () => {
    function refuseFirstImage(network) {
        network.interceptRequest = (url, sendRequest) =>
            url === network.requests[0].url ? new Response('', { status: 404 }) : sendRequest();
    }

    it('leaves nothing missing', async () => {
        const { images } = await createDownloadedFixture();
        expect(await images.estimateMissingTokenArtBytes()).toBeGreaterThan(0);

        await images.downloadTokenArt();

        expect(await images.estimateMissingTokenArtBytes()).toBe(0);
    });

    it('fetches the art crops that large-text prints use', async () => {
        const { images, catalog } = await createDownloadedFixture();
        const token = await catalog.loadCard(catalog.store.getState().tokens[0].id);

        await images.downloadTokenArt({ isLargeText: true });

        expect(images.getCachedPath(token.artworks[0].images[0].art)).not.toBeNull();
    });

    it('stops early and names the cause when offline', async () => {
        const { images, network } = await createDownloadedFixture();
        network.isOffline = true;

        await images.downloadTokenArt();

        expect(images.store.getState()).toMatchObject({ tokenArtProgress: null, tokenArtError: 'offline' });
        expect(network.requests.length).toBeLessThan(10);
    });

    it('continues past an image that the server lacks', async () => {
        const { images, network } = await createDownloadedFixture();
        refuseFirstImage(network);

        await images.downloadTokenArt();

        expect(await images.estimateMissingTokenArtBytes()).toBe(14000);
    });

    it('counts an image that the server lacks, without an error', async () => {
        const { images, network } = await createDownloadedFixture();
        refuseFirstImage(network);

        await images.downloadTokenArt();

        expect(images.store.getState()).toMatchObject({ skippedTokenArtCount: 1, tokenArtError: null });
    });

    it('can be cancelled', async () => {
        const { images } = await createDownloadedFixture();
        images.store.subscribe(
            (state) => state.imageCount === 3 && state.tokenArtProgress && images.cancelTokenArtDownload()
        );

        await images.downloadTokenArt();

        expect(images.store.getState().imageCount).toBeLessThan(6);
    });
});
