import { providePreviewServer } from './providePreviewServer';

export default async function setUpPreviewServer() {
    globalThis.previewServer = await providePreviewServer();
    process.env.PREVIEW_URL = globalThis.previewServer.url;
}
