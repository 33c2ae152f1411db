/** Resolves whether the file at `path` exists and holds a whole JSON text, which a torn write never does. */
export async function hasCompleteJson(files, path) {
    if (!(await files.hasPath(path))) return false;
    // The bytes are not decoded, because a torn file may end inside a UTF-8 character.
    const binaryString = atob(await files.readBase64(path));
    try {
        JSON.parse(binaryString);
        return true;
    } catch {
        return false;
    }
}
