export function selectManaValue(app, manaValue) {
    return app.page.getByRole('radio', { name: `Mana value ${manaValue}`, exact: true }).tap();
}

export async function requestCreature(app, manaValue) {
    await selectManaValue(app, manaValue);
    await app.tapButton('Call Mister Vig');
}
