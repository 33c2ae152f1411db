import { getCenterPoint } from './createTouchScreen';

/** The random values that make the planar die show each face. */
const DIE_FACE_RANDOM_VALUES = { planeswalk: 0, chaos: 0.25, blank: 0.9 };

export const findButton = (app, name) => app.page.getByRole('button', { name, exact: true });
export const getCardName = (app) => app.page.getByTestId('mode-card-name').textContent();

export function selectOption(app, groupName, optionName) {
    const group = app.page.getByRole('radiogroup', { name: groupName, exact: true });
    return group.getByRole('radio', { name: optionName }).tap();
}

/** Opens the new-game overlay from a mode's page. */
export async function openSetup(app) {
    await app.tapButton('Set up a game');
    await findButton(app, 'New game').waitFor();
}

export function readModeState(app) {
    return app.page.evaluate(() => window.preview.managers.game.store.getState().game.modeState);
}

/** Calls `managers.modes[actionName]` until it turns up a card that has the flag `flagName`. */
export function revealCardWithFlag(app, actionName, flagName) {
    return app.page.evaluate(
        (names) => {
            const { game, modes } = window.preview.managers;
            const cardIndex = game.store.getState().game.modeState.deck.findIndex((card) => card[names.flagName]);
            for (let index = 0; index <= cardIndex; index++) modes[names.actionName]();
        },
        { actionName, flagName }
    );
}

export async function rollPlanarDie(app, dieFace) {
    await app.page.evaluate((value) => {
        window.preview.adapters.random = () => {
            window.preview.adapters.random = Math.random;
            return value;
        };
    }, DIE_FACE_RANDOM_VALUES[dieFace]);
    await app.tapButton('Roll the die');
}

/** Leaves the finger down, with the identity shown. */
export async function holdIdentity(app) {
    await app.touch.pressPoints([await getCenterPoint(findButton(app, 'Hold to look'))]);
    await app.page.getByTestId('identity-face').waitFor();
}

export async function unveilSeat(app, seatNumber) {
    await app.page.getByTestId(`identity-row-${seatNumber}`).tap();
    await app.tapButton('Unveil');
    await app.page.getByRole('dialog').getByRole('button', { name: 'Unveil' }).tap();
}

export async function findSeatNumber(app, role) {
    const { identities } = await readModeState(app);
    return identities.findIndex((identity) => identity.role === role) + 1;
}
