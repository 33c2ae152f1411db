import { capturePhoto, dragCropHandle, openPrintPreview, setCameraFaults } from 'test/e2e/driver/camera';

function setPermissionResult(app, status) {
    return app.page.evaluate((result) => {
        window.preview.adapters.permissions.requestPermission = () => Promise.resolve(result);
    }, status);
}

const PROBLEMS = {
    failed: (app) => setCameraFaults(app, { isSessionFailing: true }),
    denied: (app) => setPermissionResult(app, 'denied'),
    blocked: (app) => setPermissionResult(app, 'blocked'),
    missing: (app) => setCameraFaults(app, { isMissing: true })
};

export default {
    async copy(app, captureScreenshot) {
        await app.openPage('CopyCamera');
        await captureScreenshot('capture');
        await capturePhoto(app);
        await captureScreenshot('crop');
        await dragCropHandle(app, 'bottom-right', { x: -30, y: -140 });
        await captureScreenshot('crop-adjusted');
        await app.tapButton('Reset crop');
        await openPrintPreview(app);
        await captureScreenshot('preview');
        await app.tapButton('Print');
        await captureScreenshot('printing');
    },

    async problems(app, captureScreenshot) {
        for (const [name, causeProblem] of Object.entries(PROBLEMS)) {
            await causeProblem(app);
            await app.openPage('CopyCamera');
            await captureScreenshot(name);
            await app.tapButton('Back');
        }
    }
};
