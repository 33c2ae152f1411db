import { act, fireEvent, screen } from '@testing-library/react-native';

import { MomirPayphone } from '../index';
import { MOMIR_MANA_VALUES } from 'Domain/Modes/momir';
import { createTestApp } from 'test/createTestApp';
import { renderInApp } from 'test/renderInApp';

let app;

beforeEach(async () => {
    app = await createTestApp();
    await app.managers.catalog.updateCardData();
    await app.managers.printer.forgetPrinter();
    renderInApp(<MomirPayphone />, app);
});

const getKey = (manaValue) => screen.getByRole('radio', { name: `Mana value ${manaValue}` });
const getJobs = () => app.managers.printQueue.store.getState().jobs;
const getLastSpokenText = () => app.adapters.speechSynthesizer.spokenTexts.at(-1);
const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function requestCreature(manaValue) {
    fireEvent.press(getKey(manaValue));
    await pressButton('Call Mister Vig');
}

it('has a key for every mana value', () => {
    expect(MOMIR_MANA_VALUES.map(getKey)).toHaveLength(screen.getAllByRole('radio').length);
});

it('speaks a prompt when it opens', () => {
    expect(getLastSpokenText()).toMatch(/Please dial a mana value/);
});

it('asks for a number when the handset is pressed first', async () => {
    await pressButton('Call Mister Vig');

    expect(screen.getByText('Dial a number first')).toBeOnTheScreen();
    expect(getJobs()).toEqual([]);
});

it.each([0, 16])('shows and speaks the creature that it queues for mana value %i', async (manaValue) => {
    await requestCreature(manaValue);

    await screen.findByRole('button', { name: 'Hang up' });
    const [{ title }] = getJobs();
    expect(screen.getByTestId('payphone-display')).toHaveAccessibleName(title);
    expect(getLastSpokenText()).toBe(`Connecting you to ${title}.`);
});

it('shows and speaks that a mana value has no creature', async () => {
    await requestCreature(14);

    expect(await screen.findByText('No creature at that cost')).toBeOnTheScreen();
    expect(getLastSpokenText()).toMatch(/^No creature at that cost/);
});

it('offers another call when the card data cannot be read', async () => {
    jest.spyOn(app.managers.catalog, 'loadMomirCardIds').mockRejectedValue(new Error('EIO'));

    await requestCreature(6);

    expect(screen.getByText('Line busy. Call again')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call Mister Vig' })).toBeEnabled();
});

it('keeps the job when the player hangs up', async () => {
    await requestCreature(6);
    await screen.findByRole('button', { name: 'Hang up' });

    await pressButton('Hang up');

    expect(getJobs()).toHaveLength(1);
});
