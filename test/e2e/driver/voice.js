import { setTimeout as waitForDuration } from 'node:timers/promises';

import { sendSimultaneousTouches } from './board';
import { getCenterPoint } from './createTouchScreen';

/** A shorter press of the microphone is a tap. */
const HOLD_DURATION_MS = 450;

export const getVoiceToast = (app) => app.page.getByTestId('voice-toast');
export const getMatchCandidates = (app) => app.page.getByTestId('match-candidate');

/** See createFakeSpeechRecognizer for the keys of `script`. */
export function setRecognizerScript(app, script) {
    return app.page.evaluate((changes) => {
        Object.assign(window.preview.adapters.speechRecognizer.script, changes);
    }, script);
}

export function setMicrophonePermission(app, status) {
    return app.page.evaluate((value) => window.preview.adapters.permissions.setPermission('microphone', value), status);
}

async function findMicrophonePoint(app) {
    const microphone = app.page.getByTestId('microphone');
    await microphone.waitFor();
    return getCenterPoint(microphone);
}

/** Presses the microphone until the press counts as a hold, and leaves the finger down. */
export async function holdMicrophone(app) {
    await app.touch.pressPoints([await findMicrophonePoint(app)]);
    await waitForDuration(HOLD_DURATION_MS);
}

export async function startSpeaking(app, ...hypotheses) {
    await setMicrophonePermission(app, 'granted');
    await setRecognizerScript(app, { hypotheses });
    await holdMicrophone(app);
}

/** Holds the microphone, lets the recognizer hear `hypotheses`, best first, and releases. */
export async function speakPhrase(app, ...hypotheses) {
    await startSpeaking(app, ...hypotheses);
    await app.touch.releasePoints();
    await app.page.waitForFunction(() => !window.preview.managers.voice.store.getState().isRecognizing);
}

/** The press and the release share one timestamp, so that a slow render between them does not make a hold. */
export async function tapMicrophone(app) {
    const point = await findMicrophonePoint(app);
    await sendSimultaneousTouches(app, () => app.touch.tapPoints([point]));
}

export async function typeCommand(app, text) {
    await tapMicrophone(app);
    await app.page.getByRole('textbox', { name: 'Token, card or command' }).fill(text);
    await app.tapButton('Go');
}

export function getSpokenTexts(app) {
    return app.page.evaluate(() => window.preview.adapters.speechSynthesizer.spokenTexts);
}
