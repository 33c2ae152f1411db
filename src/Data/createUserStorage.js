import { createFileStorage } from './createFileStorage';
import { createKeyStorage } from './createKeyStorage';
import { createStoredDocument } from './createStoredDocument';
import { USER_DIRECTORY } from 'Constants/storage';

/** Opens the documents that hold the player's data, and reports their problems through `onProblem`. */
export function createUserStorage({ files, keyValueStorage, clock }, onProblem) {
    const documents = [];

    /** Includes `document`, any object with `flushData`, in `flushDocuments`. */
    function registerDocument(document) {
        documents.push(document);
        return document;
    }

    function openDocument(storage, schema) {
        return registerDocument(createStoredDocument({ storage, schema, clock, onProblem }));
    }

    return {
        registerDocument,
        reportProblem: onProblem,
        openJsonFile: (fileName, schema) =>
            openDocument(createFileStorage(files, `${USER_DIRECTORY}/${fileName}`), schema),
        openStorageKey: (key, schema) => openDocument(createKeyStorage(keyValueStorage, key), schema),
        flushDocuments: () => Promise.all(documents.map((document) => document.flushData()))
    };
}
