import { startPreviewServer } from 'dev/startPreviewServer';

/** Uses the running preview at PREVIEW_URL, or starts one. Resolves once its bundle is built. */
export async function providePreviewServer() {
    const { PREVIEW_URL } = process.env;
    const server = PREVIEW_URL ? { url: PREVIEW_URL, closeServer() {} } : await startPreviewServer({ port: 0 });

    const response = await fetch(`${server.url}/dev/index.bundle?platform=web&dev=true`);
    const body = await response.text();
    if (!response.ok) {
        await server.closeServer();
        throw new Error(`Bundling failed with status ${response.status}: ${JSON.parse(body).message}`);
    }
    return server;
}
