import { getCenterPoint } from './createTouchScreen';

/** See createFakeVisionCamera for the keys of `faults`. */
export function setCameraFaults(app, faults) {
    return app.page.evaluate((changes) => Object.assign(window.preview.visionCamera.faults, changes), faults);
}

export async function capturePhoto(app) {
    await app.tapButton('Take photo');
    await app.page.getByTestId('crop-area').waitFor();
}

/** `handleName` is 'area', an edge such as 'top', or a corner such as 'top-left'. `offset` is in dp. */
export async function dragCropHandle(app, handleName, offset) {
    await app.touch.swipePoints([await getCenterPoint(app.page.getByTestId(`crop-${handleName}`))], offset);
}

export async function openPrintPreview(app) {
    await app.tapButton('Preview');
    await app.page.getByTestId('print-preview').getByRole('img').first().waitFor();
}
