import { gzipSync } from 'node:zlib';

import { BOOSTER_RECORDS } from './boosterCards';
import { FEATURED_RECORDS } from './featuredCards';
import { MODE_RECORDS } from './modeCards';
import { TOKEN_RECORDS } from './tokens';

export const SAMPLE_RECORDS = [...TOKEN_RECORDS, ...FEATURED_RECORDS, ...BOOSTER_RECORDS, ...MODE_RECORDS];

/** Returns `records` as gzipped JSON Lines. A string is written as it is, for a malformed line. */
export function createBulkFile(records) {
    const lines = records.map((record) => (typeof record === 'string' ? record : JSON.stringify(record)));
    return gzipSync(`${lines.join('\n')}\n`);
}
