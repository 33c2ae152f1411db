import { readdirSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { fonts, libraries } from 'res/licenses/index.json';

describe('the output of `npm run bundle && npm run licenses`', () => {
    it('lists every dependency', () => {
        const listedNames = libraries.map(({ name }) => name);

        expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
    });

    it('lists exactly the shipped font families', () => {
        const familyNames = readdirSync(path.join(__dirname, '../../res/fonts')).map((name) => name.split(/[-.]/)[0]);

        expect(new Set(fonts.map(({ name }) => name.replaceAll(' ', '')))).toEqual(new Set(familyNames));
    });
});
