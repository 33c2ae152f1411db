import { SAMPLE_PHOTO } from './tokenFixtures';

const CAMERA_SIZE = { width: 1080, height: 1440 };

/** Resolves the first truthy result of `selectValue` for the state of the zustand `store`. */
export function waitForState(store, selectValue) {
    return new Promise((resolve) => {
        const unsubscribe = store.subscribe(checkState);
        checkState(store.getState());

        function checkState(state) {
            const value = selectValue(state);
            if (!value) return;
            unsubscribe();
            resolve(value);
        }
    });
}

/** Opens the match picker from the toast of the last print, and picks the first card that satisfies `isMatch`. */
export async function pickMatch({ managers: { voice, navigation } }, isMatch) {
    const correction = voice.store.getState().toast.actions[0].onPress();
    const { key, props } = await waitForState(navigation.store, ({ overlays }) =>
        overlays.find(({ name }) => name === 'MatchPicker')
    );
    navigation.closeOverlay(key, props.candidates.find(isMatch));
    await correction;
}

/** Takes a photo with the copy camera, and queues one copy if it was stored. */
export async function printCameraPhoto({ managers: { copyCamera }, fileSystem }) {
    async function capturePhoto() {
        const uri = `${fileSystem.TemporaryDirectoryPath}/captured.jpg`;
        await fileSystem.writeFile(uri, SAMPLE_PHOTO.base64);
        return { uri, photoSize: CAMERA_SIZE, streamSize: CAMERA_SIZE };
    }

    await copyCamera.capturePhoto({ capturePhoto }, CAMERA_SIZE);
    if (copyCamera.store.getState().photo) copyCamera.printPhoto(1);
}
