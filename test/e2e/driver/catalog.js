/** Downloads the card server's data as the "Download card data" button does, from any page. */
export async function downloadCardData(app) {
    const updateError = await app.page.evaluate(() => {
        const { catalog } = window.preview.managers;
        return catalog.updateCardData().then(() => catalog.store.getState().updateError);
    });
    if (updateError) throw new Error(`The card data update failed with the code ${updateError}`);
}

export function setOffline(app, isOffline) {
    return app.page.evaluate((value) => {
        window.preview.network.isOffline = value;
    }, isOffline);
}
