import { createFakeShareLibrary } from 'test/fakes/createFakeShareLibrary';

/** A stand-in for react-native-share that saves the shared file as a browser download. */
export function createBrowserShareLibrary() {
    return createFakeShareLibrary(({ url, filenames }) => {
        Object.assign(document.createElement('a'), { href: url, download: filenames[0] }).click();
    });
}
