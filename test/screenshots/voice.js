import { downloadCardData } from 'test/e2e/driver/catalog';
import { forgetPrinter } from 'test/e2e/driver/printer';
import {
    getMatchCandidates,
    getVoiceToast,
    holdMicrophone,
    setMicrophonePermission,
    setRecognizerScript,
    speakPhrase,
    startSpeaking,
    tapMicrophone
} from 'test/e2e/driver/voice';

async function speakAndWaitForToast(app, text) {
    await speakPhrase(app, text);
    await getVoiceToast(app).getByRole('heading').waitFor();
}

export default {
    async request(app, captureScreenshot) {
        await downloadCardData(app);
        await startSpeaking(app, 'three treasures');
        await captureScreenshot('listening');
        await app.touch.releasePoints();
        await app.findText('Wrong? Tap to pick').waitFor();
        await captureScreenshot('printing');
        await speakAndWaitForToast(app, 'momir 16');
        await captureScreenshot('momir');
        await speakAndWaitForToast(app, 'xyzzy plugh');
        await captureScreenshot('notFound');
        await speakAndWaitForToast(app, 'who goes first');
        await captureScreenshot('command');
    },

    async picker(app, captureScreenshot) {
        await downloadCardData(app);
        await forgetPrinter(app);
        await speakAndWaitForToast(app, 'two goblins');
        await captureScreenshot('noPrinter');
        await app.tapButton('Wrong? Tap to pick');
        await getMatchCandidates(app).first().waitFor();
        await captureScreenshot('correction');
        await app.tapButton('Cancel this print');
        await speakPhrase(app, 'one one');
        await getMatchCandidates(app).first().waitFor();
        await captureScreenshot('doubtful');
        await app.tapButton('None of these');
        await speakPhrase(app, 'twenty soldiers');
        await app.findText('Print 20 × Soldier?').waitFor();
        await captureScreenshot('largeQuantity');
    },

    async problems(app, captureScreenshot) {
        await speakAndWaitForToast(app, 'treasure');
        await captureScreenshot('noCardData');
        for (const availability of ['unavailable', 'modelMissing', 'dictationDisabled']) {
            await setRecognizerScript(app, { availability });
            await speakAndWaitForToast(app, 'treasure');
            await captureScreenshot(availability);
        }
        await setMicrophonePermission(app, 'blocked');
        await holdMicrophone(app);
        await app.touch.releasePoints();
        await captureScreenshot('denied');
        await tapMicrophone(app);
        await app.page.getByTestId('typed-command').waitFor();
        await captureScreenshot('typedCommand');
    }
};
