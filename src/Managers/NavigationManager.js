import { createStore } from 'zustand/vanilla';

/**
 * Opens pages and overlays for both managers and views. A page name is an export of Interface/Pages, and an overlay
 * name is an export of Interface/Overlays. The mounted navigator performs page changes through `attachRouter`.
 */
export function createNavigationManager() {
    const store = createStore(() => ({ overlays: [], isTablet: false }));
    let router = null;
    let nextOverlayKey = 0;

    function attachRouter(mountedRouter) {
        router = mountedRouter;
    }

    function setTabletLayout(isTablet) {
        store.setState({ isTablet });
    }

    /** Closes the overlay with `key`, whose `openOverlay` promise resolves with `result`. */
    function closeOverlay(key, result) {
        const { overlays } = store.getState();
        store.setState({ overlays: overlays.filter((overlay) => overlay.key !== key) });
        overlays.find((overlay) => overlay.key === key)?.resolve(result);
    }

    function closeAllOverlays() {
        store.getState().overlays.forEach(({ key }) => closeOverlay(key));
    }

    /** Resolves with the overlay's result, or undefined when it is dismissed. Replaces an overlay of that name. */
    function openOverlay(name, props = {}) {
        const previousOverlay = store.getState().overlays.find((overlay) => overlay.name === name);
        if (previousOverlay) closeOverlay(previousOverlay.key);
        return new Promise((resolve) => {
            const overlay = { key: nextOverlayKey++, name, props, resolve };
            store.setState((state) => ({ overlays: [...state.overlays, overlay] }));
        });
    }

    /** @param {{ title: string, message: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean }} props */
    async function requestConfirmation(props) {
        return (await openOverlay('Confirmation', props)) === true;
    }

    function openPage(name, params) {
        closeAllOverlays();
        router?.openPage(name, params);
    }

    function closePage() {
        router?.closePage();
    }

    function returnToBoard() {
        closeAllOverlays();
        router?.closeAllPages();
    }

    return {
        store,
        attachRouter,
        setTabletLayout,
        openOverlay,
        closeOverlay,
        requestConfirmation,
        openPage,
        closePage,
        returnToBoard
    };
}
