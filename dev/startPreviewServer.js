import express from 'express';
import { createConnectMiddleware } from 'metro';
import { once } from 'node:events';
import path from 'node:path';

import metroConfig from './metro.config';
import { createCardRouter } from 'test/cardServer/createCardRouter';

const CANVASKIT_DIRECTORY = path.dirname(require.resolve('canvaskit-wasm/bin/full/canvaskit.js'));

/** Serves the browser preview on loopback. A `port` of 0 selects a free one. */
export async function startPreviewServer({ port }) {
    const metro = await createConnectMiddleware(metroConfig);
    const server = express()
        .use(express.static(path.join(__dirname, 'public')))
        .use('/fonts', express.static(path.join(__dirname, '../res/fonts')))
        .use('/canvaskit', express.static(CANVASKIT_DIRECTORY))
        .use(createCardRouter())
        .use(metro.middleware)
        .listen(port, '127.0.0.1');
    await once(server, 'listening');

    return {
        url: `http://127.0.0.1:${server.address().port}`,
        async closeServer() {
            server.close();
            server.closeAllConnections();
            await metro.end();
        }
    };
}
