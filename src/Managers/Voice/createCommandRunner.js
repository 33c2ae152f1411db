import { i18n } from 'Utils/i18n';

const PAGE_NAME_BY_COMMAND = {
    openMomirPayphone: 'MomirPayphone',
    openCopyCamera: 'CopyCamera',
    openTokenIndex: 'TokenIndex',
    openCardIndex: 'CardIndex',
    openFavorites: 'Favorites',
    openGameModes: 'GameModes',
    openArchenemy: 'Archenemy',
    openTreachery: 'Treachery',
    openPlanechase: 'Planechase',
    openChaosDraft: 'ChaosDraft',
    openSettings: 'Settings',
    openQueue: 'Queue',
    openGuide: 'Guide',
    openDice: 'Dice'
};
const REPEATABLE_COMMANDS = ['rollDie', 'flipCoin', 'printMomirCreature', 'pickFirstPlayer'];

/** Carries out a CommandIntent with its `transcript`, and keeps the last request for "again". */
export function createCommandRunner({ notices, navigation, game, dice, momir, modes, toasts, refuseCardRequest }) {
    let repeatLastRequest = null;

    function setRepeatAction(repeatRequest) {
        repeatLastRequest = repeatRequest;
    }

    function showSuccess({ command, argument, transcript }, values) {
        toasts.showToast({
            kind: 'success',
            transcript,
            title: i18n.t(`voice.commands.${command}`, { argument, ...values })
        });
    }

    async function printMomirCreature({ argument: manaValue, transcript }) {
        const print = await momir.printMomirCreature(manaValue);
        if (!print) return refuseCardRequest('noCreature', { transcript, values: { manaValue } });
        const { name } = print.card.faces[0];
        toasts.showPrintToast({ ...print, transcript, title: name });
        return notices.speakFeedback(name);
    }

    function runModeAction({ command }) {
        navigation.openPage(modes.runSpokenAction(command));
    }

    const handlerByCommand = {
        drawScheme: runModeAction,
        changePlane: runModeAction,
        rollPlanarDie: runModeAction,
        printMomirCreature,
        openNewGame() {
            navigation.openOverlay('NewGame');
        },
        setPlayerCount(request) {
            game.setPlayerCount(request.argument);
            if (game.store.getState().game.playerCount === request.argument) showSuccess(request);
        },
        rollDie(request) {
            dice.rollDie(request.argument);
            showSuccess(request);
        },
        flipCoin(request) {
            dice.flipCoin();
            showSuccess(request);
        },
        pickFirstPlayer(request) {
            showSuccess(request, { seatNumber: game.pickFirstPlayer() + 1 });
        },
        undoEvent(request) {
            if (game.undoEvent()) showSuccess(request);
            else toasts.showRefusal('nothingToUndo', request);
        },
        redoEvent(request) {
            if (game.redoEvent()) showSuccess(request);
            else toasts.showRefusal('nothingToRedo', request);
        },
        repeatRequest(request) {
            return repeatLastRequest
                ? repeatLastRequest(request.transcript)
                : toasts.showRefusal('nothingToRepeat', request);
        }
    };

    async function runCommand(request) {
        const { command } = request;
        if (REPEATABLE_COMMANDS.includes(command))
            setRepeatAction((transcript) => runCommand({ ...request, transcript }));
        if (command in PAGE_NAME_BY_COMMAND) navigation.openPage(PAGE_NAME_BY_COMMAND[command]);
        else await handlerByCommand[command](request);
    }

    return { runCommand, setRepeatAction };
}
