export default function tearDownPreviewServer() {
    return globalThis.previewServer.closeServer();
}
