import { CaptureStep } from './CaptureStep';
import { CropStep } from './CropStep';
import { PreviewStep } from './PreviewStep';
import { useCopyCamera } from './useCopyCamera';

const STEPS = { capture: CaptureStep, crop: CropStep, preview: PreviewStep };

export function CopyCamera() {
    const { step } = useCopyCamera();
    const Step = STEPS[step];
    return <Step />;
}
