import { existsSync } from 'node:fs';
import { appendFile, mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';

/** The part of @dr.pogodin/react-native-fs that the catalog uses, on Node's file system below `rootDirectory`. */
export function createDiskFileSystem(rootDirectory) {
    return {
        DocumentDirectoryPath: rootDirectory,
        appendFile,
        readFile,
        stat,
        writeFile,
        exists: async (path) => existsSync(path),
        mkdir: (path) => mkdir(path, { recursive: true }),
        moveFile: rename,
        unlink: (path) => rm(path, { recursive: true }),

        async readDir(path) {
            const describeEntry = async (name) => Object.assign(await stat(`${path}/${name}`), { name });
            return Promise.all((await readdir(path)).map(describeEntry));
        },

        async read(path, length, position, encoding) {
            const file = await open(path);
            const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
            await file.close();
            return buffer.toString(encoding, 0, bytesRead);
        }
    };
}
