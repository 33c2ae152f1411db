import { FAULTS } from './faults.js';
import { GESTURES, holdMicrophone } from './gestures.js';
import { showPaper } from './paper.js';

const FRAME_MARGIN_PX = 40;
const POLL_INTERVAL_MS = 200;

const getElement = (id) => document.getElementById(id);
const createElement = (tagName, properties) => Object.assign(document.createElement(tagName), properties);
const frame = document.querySelector('iframe');

async function setUpDeviceSelector() {
    const devices = await (await fetch('/devices.json')).json();
    const selector = getElement('device');
    const stage = frame.parentElement;

    function resizeFrame() {
        const { width, height } = devices[selector.value];
        const scale = Math.min(
            1,
            (stage.clientWidth - FRAME_MARGIN_PX) / width,
            (stage.clientHeight - FRAME_MARGIN_PX) / height
        );
        Object.assign(frame.style, { width: `${width}px`, height: `${height}px`, scale });
    }

    selector.append(...Object.entries(devices).map(([name, { label }]) => new Option(label, name)));
    selector.value = 'phone';
    selector.addEventListener('change', resizeFrame);
    new ResizeObserver(resizeFrame).observe(stage);
}

function setUpVoice({ adapters }) {
    const { speechRecognizer, speechSynthesizer } = adapters;

    function applyUtterance() {
        speechRecognizer.script.hypotheses = getElement('utterance').value.split('|').filter(Boolean);
    }

    applyUtterance();
    getElement('utterance').addEventListener('input', applyUtterance);
    getElement('speech').addEventListener('submit', (event) => {
        event.preventDefault();
        holdMicrophone(frame.contentWindow);
    });
    setInterval(() => {
        getElement('spoken-text').value = speechSynthesizer.spokenTexts.at(-1) ?? 'nothing';
    }, POLL_INTERVAL_MS);
}

function setUpGestures() {
    for (const [label, performGesture] of Object.entries(GESTURES)) {
        getElement('gestures').append(
            createElement('button', { textContent: label, onclick: () => performGesture(frame.contentWindow) })
        );
    }
}

function setUpFaults(preview) {
    for (const [text, setFault] of Object.entries(FAULTS)) {
        const label = createElement('label');
        label.append(
            createElement('input', { type: 'checkbox', onchange: ({ target }) => setFault(preview, target.checked) }),
            text
        );
        getElement('faults').append(label);
    }
}

function setUpPaper({ printerSimulator }) {
    printerSimulator.subscribeToChanges(() => showPaper(getElement('paper'), printerSimulator.getPieces()));
    getElement('clear-paper').addEventListener('click', printerSimulator.clearPieces);
}

function connectToApp() {
    const { preview } = frame.contentWindow;
    if (!preview) {
        setTimeout(connectToApp, POLL_INTERVAL_MS);
        return;
    }
    getElement('loading').remove();
    setUpVoice(preview);
    setUpGestures();
    setUpFaults(preview);
    setUpPaper(preview);
}

setUpDeviceSelector();
connectToApp();
