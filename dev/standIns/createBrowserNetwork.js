import { CARD_SERVER_PATH, FORWARDED_USER_AGENT_HEADER } from 'test/cardServer/routing';
import { createFakeNetwork } from 'test/fakes/createFakeNetwork';

/** Routes the app's Scryfall addresses to the preview's card server. */
export function createBrowserNetwork() {
    return createFakeNetwork((url, { headers, signal }) =>
        fetch(url.replace('https:/', CARD_SERVER_PATH), {
            headers: { [FORWARDED_USER_AGENT_HEADER]: headers['User-Agent'] ?? '', Accept: headers.Accept },
            signal
        })
    );
}
