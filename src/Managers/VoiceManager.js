import { createStore } from 'zustand/vanilla';

import { createCardRequests } from './Voice/createCardRequests';
import { createCommandRunner } from './Voice/createCommandRunner';
import { createListener, IDLE_LISTENER_STATE } from './Voice/createListener';
import { createProblemReporter } from './Voice/createProblemReporter';
import { createToasts } from './Voice/createToasts';
import { MAX_QUANTITY } from 'Constants/cards';
import { parseCommand } from 'Domain/Voice/parseCommand';
import { listPhraseHints } from 'Domain/Voice/phraseHints';
import { buildVocabulary } from 'Domain/Voice/vocabulary';
import { i18n } from 'Utils/i18n';
import { createTimeSlicer } from 'Utils/timeSlicing';

/** Turns a spoken or typed utterance into a print, a command or an explanation. */
export function createVoiceManager(dependencies) {
    const { adapters, notices, navigation, catalog, cards, printer, printQueue } = dependencies;
    const store = createStore(() => ({ ...IDLE_LISTENER_STATE, toast: null }));
    const toasts = createToasts({ clock: adapters.clock, store, notices, printQueue });
    const commandRunner = createCommandRunner({ ...dependencies, toasts, refuseCardRequest });
    const cardRequests = createCardRequests({ ...dependencies, toasts, onPrinted: commandRunner.setRepeatAction });
    const problemReporter = createProblemReporter({ adapters, toasts, openTypedCommand });
    const listener = createListener({
        adapters,
        store,
        getPhraseHints: () => listPhraseHints(cards.store.getState().tokens),
        onHypotheses: handleHypotheses,
        onProblem: problemReporter.reportProblem,
        onPermissionGranted: problemReporter.reportReady
    });
    let cachedVocabulary = null;

    async function loadVocabulary() {
        await catalog.waitUntilLoaded();
        const { tokens } = cards.store.getState();
        if (cachedVocabulary?.tokens !== tokens) {
            const steps = buildVocabulary(catalog.getNameIndex(), tokens);
            cachedVocabulary = { tokens, promise: createTimeSlicer(adapters).runSteps(steps) };
        }
        return cachedVocabulary.promise;
    }

    /** Uses the time in which the player speaks or types. */
    function prepareRequest() {
        toasts.dismissToast();
        printer.prepareConnection();
        loadVocabulary();
    }

    function downloadCardData() {
        toasts.dismissToast();
        navigation.openPage('TokenIndex');
        return catalog.updateCardData();
    }

    /** Without card data, its absence is the cause of every failed lookup. */
    function refuseCardRequest(reason, { transcript, ...options }) {
        const { status, update } = catalog.store.getState();
        if (status === 'ready') return toasts.showRefusal(reason, { transcript, ...options });
        const label = update ? i18n.t('voice.actions.showDownload') : i18n.t('voice.actions.downloadCardData');
        const actions = [{ label, onPress: downloadCardData }];
        return toasts.showRefusal(update ? 'cardDataDownloading' : 'noCardData', {
            kind: 'download',
            transcript,
            actions
        });
    }

    function refuseUtterance({ reason, command }, transcript) {
        const actions = [{ label: i18n.t('voice.actions.type'), onPress: () => openTypedCommand(transcript) }];
        if (reason === 'notFound') refuseCardRequest(reason, { transcript, actions });
        else toasts.showRefusal(command ?? reason, { transcript, actions, values: { maxQuantity: MAX_QUANTITY } });
    }

    async function handleHypotheses(hypotheses) {
        const intent = parseCommand(hypotheses, await loadVocabulary(), cardRequests.getPickedTokenIds());
        const transcript = hypotheses[0]?.trim() ?? '';
        if (intent.action === 'none') refuseUtterance(intent, transcript);
        else if (intent.action === 'command') await commandRunner.runCommand({ ...intent, transcript });
        else await cardRequests.handleRequest({ ...intent, transcript });
    }

    function submitText(text) {
        return handleHypotheses([text]);
    }

    async function openTypedCommand(initialText = '') {
        prepareRequest();
        const text = await navigation.openOverlay('TypedCommand', { initialText });
        if (text) await submitText(text);
    }

    /** Resolves once the utterance has been carried out. */
    function startListening() {
        adapters.speechSynthesizer.stopSpeaking();
        prepareRequest();
        return listener.startListening();
    }

    return {
        store,
        loadState: cardRequests.loadState,
        startListening,
        stopListening: listener.stopListening,
        cancelListening: listener.cancelListening,
        openTypedCommand,
        submitText,
        dismissToast: toasts.dismissToast
    };
}
