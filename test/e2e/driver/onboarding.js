/** Removes the first-run bar from the board. */
export async function skipOnboarding({ page }) {
    await page.evaluate(() => {
        const { onboarding } = window.preview.managers;
        onboarding.hideHints();
        return onboarding.dismissChecklist();
    });
    await page.getByTestId('first-run-bar').waitFor({ state: 'hidden' });
}
