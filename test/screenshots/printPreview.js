import { capturePhoto } from 'test/e2e/driver/camera';

/** Makes every later preview end in `state`, which is 'loading', 'failed' or 'textFallback'. */
function forcePreviewState(app, state) {
    return app.page.evaluate((previewState) => {
        const { prints } = window.preview.managers;
        const { renderPreview } = prints;
        prints.renderPreview = (content, card) => {
            if (previewState === 'loading') return new Promise(() => {});
            if (previewState === 'failed') return Promise.reject(new Error('Simulated render failure'));
            return renderPreview(content, card).then((preview) => Object.assign(preview, { isTextFallback: true }));
        };
    }, state);
}

async function captureEditor(app, captureScreenshot, state) {
    await app.openPage('CustomTokenEditor');
    if (state !== 'loading') await app.findText('Try again').waitFor();
    await app.page.getByTestId('print-preview').scrollIntoViewIfNeeded();
    await captureScreenshot(`editor-${state}`);
    await app.tapButton('Back');
}

export default {
    async states(app, captureScreenshot) {
        await forcePreviewState(app, 'textFallback');
        await captureEditor(app, captureScreenshot, 'textFallback');

        for (const state of ['loading', 'failed']) {
            await forcePreviewState(app, state);
            await captureEditor(app, captureScreenshot, state);
            await app.openPage('Settings');
            await captureScreenshot(`settings-${state}`);
            await app.tapButton('Back');
        }

        await app.openPage('CopyCamera');
        await capturePhoto(app);
        await app.tapButton('Preview');
        await captureScreenshot('camera-failed');
    }
};
