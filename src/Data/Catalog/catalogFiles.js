/** Raise it when the shape of any catalog file changes. The app then asks for a new download. */
const CATALOG_FORMAT_VERSION = 1;

const FILE_PREFIX = `{"formatVersion":${CATALOG_FORMAT_VERSION},"data":`;
const FILE_SUFFIX = '}';

const ITEMS_PER_FRAGMENT = 128;
const CHARACTERS_PER_FRAGMENT = 16384;
const CHARACTERS_PER_WRITE = 65536;

/** Yields the JSON text of `value` in fragments, because one JSON.stringify of an index blocks for many frames. */
export function* serializeValue(value) {
    if (Array.isArray(value)) {
        yield '[';
        for (let index = 0; index < value.length; index += ITEMS_PER_FRAGMENT) {
            yield (index > 0 ? ',' : '') + JSON.stringify(value.slice(index, index + ITEMS_PER_FRAGMENT)).slice(1, -1);
        }
        yield ']';
    } else if (typeof value === 'string') {
        yield '"';
        for (let index = 0; index < value.length; index += CHARACTERS_PER_FRAGMENT) {
            yield JSON.stringify(value.slice(index, index + CHARACTERS_PER_FRAGMENT)).slice(1, -1);
        }
        yield '"';
    } else if (typeof value === 'object' && value !== null) {
        yield '{';
        for (const [index, key] of Object.keys(value).entries()) {
            yield `${index > 0 ? ',' : ''}${JSON.stringify(key)}:`;
            yield* serializeValue(value[key]);
        }
        yield '}';
    } else {
        yield JSON.stringify(value);
    }
}

export function serializeFile(data) {
    return FILE_PREFIX + JSON.stringify(data) + FILE_SUFFIX;
}

/** Writes the concatenated JSON `fragments` as the data of a new file. */
export async function writeCatalogFile({ files, timeSlicer }, path, fragments) {
    let text = FILE_PREFIX;
    for (const fragment of fragments) {
        text += fragment;
        if (text.length >= CHARACTERS_PER_WRITE) {
            await files.appendText(path, text);
            await timeSlicer.yieldIfDue();
            text = '';
        }
    }
    await files.appendText(path, text + FILE_SUFFIX);
    await timeSlicer.yieldIfDue();
}

export async function readCatalogFile(files, path) {
    const { formatVersion, data } = JSON.parse(await files.readText(path));
    if (formatVersion !== CATALOG_FORMAT_VERSION) {
        throw new Error(`${path} has format version ${formatVersion}, expected ${CATALOG_FORMAT_VERSION}`);
    }
    return data;
}
