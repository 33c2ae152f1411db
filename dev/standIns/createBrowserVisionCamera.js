import { useEffect, useRef } from 'react';

import { drawTableScene, loadSceneFonts } from './drawTableScene';
import { getGuideRect } from 'Domain/Camera/cropGeometry';
import { createFakeVisionCamera, STREAM_SIZE } from 'test/fakes/createFakeVisionCamera';

const PREVIEW_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** The share of the guide's height that the card covers. */
const CARD_FRACTION = 0.97;

/** A stand-in for react-native-vision-camera that is aimed at a drawn card on a table. */
export function createBrowserVisionCamera(fileSystem) {
    const isPortrait = () => window.innerHeight > window.innerWidth;
    /** In units of the sensor's long side. The preview sets it so that the card lies in the guide. */
    let cardHeight;

    function drawFrame(canvas, size) {
        Object.assign(canvas, size);
        drawTableScene(canvas, cardHeight * Math.max(size.width, size.height));
    }

    function Preview() {
        const canvasRef = useRef(null);

        useEffect(() => {
            const canvas = canvasRef.current;
            const size = isPortrait() ? { width: STREAM_SIZE.height, height: STREAM_SIZE.width } : STREAM_SIZE;
            const viewport = { width: canvas.clientWidth, height: canvas.clientHeight };
            const scale = Math.max(viewport.width / size.width, viewport.height / size.height);
            cardHeight = (CARD_FRACTION * getGuideRect(viewport).height) / scale / STREAM_SIZE.width;
            loadSceneFonts().then(() => drawFrame(canvas, size));
        });

        return <canvas ref={canvasRef} style={PREVIEW_STYLE} />;
    }

    function encodePhoto(size) {
        const canvas = document.createElement('canvas');
        drawFrame(canvas, size);
        return canvas.toDataURL('image/jpeg').split(',')[1];
    }

    return createFakeVisionCamera(fileSystem, { isPortrait, encodePhoto, Preview });
}
