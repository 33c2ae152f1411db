import { useEffect } from 'react';

import { CaptureStep } from './CaptureStep';
import { CropStep } from './CropStep';
import { PreviewStep } from './PreviewStep';
import { useManagers, useManagerState } from 'App/AppContext';

const STEPS = { capture: CaptureStep, crop: CropStep, preview: PreviewStep };

export function CopyCamera() {
    const { copyCamera } = useManagers();
    const Step = STEPS[useManagerState('copyCamera', (state) => state.step)];

    useEffect(() => copyCamera.discardPhoto, [copyCamera]);

    return <Step />;
}
