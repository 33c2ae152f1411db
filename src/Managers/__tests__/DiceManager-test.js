import { createTestApp } from 'test/createTestApp';

it('speaks the rolled value', async () => {
    const { managers, adapters } = await createTestApp({ random: () => 0.82 });

    managers.dice.rollDie(20);

    expect(adapters.speechSynthesizer.spokenTexts).toEqual(['You rolled 17']);
});

it('does not speak when voice feedback is off', async () => {
    const { managers, adapters } = await createTestApp();
    managers.settings.updateSettings({ isVoiceFeedbackEnabled: false });

    managers.dice.flipCoin();

    expect(adapters.speechSynthesizer.spokenTexts).toEqual([]);
});

it('replaces the open result with the next one', async () => {
    const { managers } = await createTestApp({ random: () => 0 });

    managers.dice.rollDie(6);
    managers.dice.flipCoin();

    expect(managers.navigation.store.getState().overlays).toMatchObject([
        { props: { result: { valueText: 'Heads' } } }
    ]);
});
