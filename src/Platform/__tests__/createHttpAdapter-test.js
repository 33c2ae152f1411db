import { createCatalogFixture } from 'test/createCatalogFixture';

const LISTING_URL = 'https://api.scryfall.com/bulk-data';

/** Answers with each of `statuses` in turn, and then as the card server does. */
async function createScriptedHttp(statuses) {
    const { adapters, network } = await createCatalogFixture();
    const requestTimes = [];
    network.interceptRequest = (url, sendRequest) => {
        const status = statuses[requestTimes.length];
        requestTimes.push(adapters.clock.getTime());
        return status ? new Response('', { status }) : sendRequest();
    };
    return { http: adapters.http, network, requestTimes };
}

it('sends a User-Agent that the server accepts, unlike that of axios', async () => {
    const { http, network } = await createScriptedHttp([]);

    expect((await network.axios.get(LISTING_URL, { headers: { 'User-Agent': 'axios/1.0' } })).status).toBe(400);
    expect(await http.getJson(LISTING_URL, {})).toMatchObject({ object: 'list' });
});

it('turns cookies off', async () => {
    const { http, network } = await createScriptedHttp([]);
    const get = jest.spyOn(network.axios, 'get');

    await http.getJson(LISTING_URL, {});

    expect(get).toHaveBeenCalledWith(LISTING_URL, expect.objectContaining({ withCredentials: false }));
});

it('doubles the delay between retries', async () => {
    const { http, requestTimes } = await createScriptedHttp([500, 503, 408]);

    await http.getJson(LISTING_URL, {});

    expect(requestTimes).toEqual([0, 500, 1500, 3500]);
});

it('rejects with the last cause when the retries are used up', async () => {
    const { http } = await createScriptedHttp([500, 500, 500, 500]);

    await expect(http.getJson(LISTING_URL, {})).rejects.toMatchObject({ code: 'serverError' });
});

it('does not retry a 404', async () => {
    const { http } = await createScriptedHttp([404]);

    await expect(http.getJson(LISTING_URL, {})).rejects.toMatchObject({ code: 'refused' });
});

it('waits 30 s after a 429', async () => {
    const { http, requestTimes } = await createScriptedHttp([429]);

    await http.getJson(LISTING_URL, {});

    expect(requestTimes).toEqual([0, 30000]);
});

it('delays other requests after a 429 too', async () => {
    const { http, requestTimes } = await createScriptedHttp([429]);
    await http.getJson(LISTING_URL, { retryLimit: 0 }).catch(() => {});

    await http.getJson(LISTING_URL, {});

    expect(requestTimes).toEqual([0, 30000]);
});

it('stops retrying when the signal is aborted', async () => {
    const { http } = await createScriptedHttp([429]);
    const controller = new AbortController();

    const request = http.getJson(LISTING_URL, { signal: controller.signal, onRetry: () => controller.abort() });

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});

it.each(['https://cards.example/a.jpg', 'https://scryfall.io.example/a.jpg', 'http://cards.scryfall.io/a.jpg'])(
    'sends nothing to %s',
    async (url) => {
        const { http, network } = await createScriptedHttp([]);

        await expect(http.getBytes(url, {})).rejects.toMatchObject({ code: 'unrecognized' });
        expect(network.requests).toEqual([]);
    }
);
