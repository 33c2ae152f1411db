import path from 'node:path';

import { assertReleaseSources } from '../bundle';

const resolveSource = (relativePath) => path.resolve(__dirname, '../..', relativePath);

it.each(['dev/index.js', 'test/fakes/createFakePermissions.js'])('rejects a bundle that contains %s', (sourcePath) => {
    const sourcePaths = ['index.js', sourcePath].map(resolveSource);

    expect(() => assertReleaseSources('ios', sourcePaths)).toThrow(path.normalize(sourcePath));
});

it("accepts a library's own dev directory", () => {
    expect(() => assertReleaseSources('ios', [resolveSource('node_modules/sample/dev/index.js')])).not.toThrow();
});
