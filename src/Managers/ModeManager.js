import { createDeckActions } from './Mode/createDeckActions';
import { createTreacheryActions } from './Mode/createTreacheryActions';
import { MODE_PAGE_NAMES } from 'Constants/modes';
import { createArchenemySetup } from 'Domain/Modes/archenemy';
import { getEventMode } from 'Domain/Modes/modeEvents';
import { requiresCardData } from 'Domain/Modes/modeState';
import { createPlanechaseSetup } from 'Domain/Modes/planechase';
import { createTreacherySetup } from 'Domain/Modes/treachery';
import { i18n } from 'Utils/i18n';

/** Deals and plays Archenemy, Treachery and Planechase. It has no store: their state is part of the game. */
export function createModeManager(dependencies) {
    const { adapters, game, notices, catalog } = dependencies;
    const { prefetchTopCard, ...deckActions } = createDeckActions(dependencies);
    const { removeIdentityJobs, ...treacheryActions } = createTreacheryActions(dependencies);

    const setupFactories = {
        standard: () => ({}),
        archenemy: async (options) => createArchenemySetup(options, await catalog.loadModeCards(), adapters.random),
        treachery: (options) => createTreacherySetup(options, adapters.random),
        planechase: async () => createPlanechaseSetup(await catalog.loadModeCards(), adapters.random)
    };

    /**
     * Replaces the game with one of any mode. Resolves whether it did; a refusal is shown.
     *
     * @param {{ mode: string, playerCount: number, startingLife: number }} options
     * @param {number} [options.archenemyIndex] Required for Archenemy.
     * @param {boolean} [options.isRolesOnly] Deals Treachery roles without abilities.
     */
    async function startGame(options) {
        const { mode, playerCount, startingLife } = options;
        const modeSetup = await setupFactories[mode](options);
        if (!modeSetup) {
            notices.showNotice({ message: i18n.t('modes.deckUnavailable'), tone: 'warning' });
            return false;
        }
        if (!game.startGame({ mode, playerCount, startingLife, ...modeSetup })) return false;

        // An unprinted identity of the previous game would give its player a wrong role.
        removeIdentityJobs();
        if (requiresCardData(mode)) prefetchTopCard();
        return true;
    }

    /** Runs a deck action that the player spoke, unless the game is in another mode. Returns the action's page name. */
    function runSpokenAction(actionName) {
        const mode = getEventMode({ kind: actionName });
        if (game.store.getState().game.mode === mode) deckActions[actionName]();
        return MODE_PAGE_NAMES[mode];
    }

    return { startGame, runSpokenAction, ...deckActions, ...treacheryActions };
}
