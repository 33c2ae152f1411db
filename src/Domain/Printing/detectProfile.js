/** The first match wins, so a model precedes the models whose names are a prefix of its own. */
const NAME_PATTERNS = [
    { pattern: /^(mr\.?in_)?m02[ _-]?(s|pro)(?![a-z])/i, profileId: 'phomemo-300' },
    { pattern: /^(mr\.?in_)?[mt]02(?![a-z\d])/i, profileId: 'phomemo-203' },
    { pattern: /^(mpt-?(3|iii)|mtp-?(3|iii)|pos-?8\d|xp-?(n160|t80))/i, profileId: 'generic-80' },
    { pattern: /^(pt-?210|mpt-?(2|ii)|mtp-?(2|ii)|pos-?58)/i, profileId: 'generic-58' },
    // These names are used for both paper widths.
    { pattern: /printer/i, profileId: null }
];

/** The Phomemo M04 family and the "cat" printers, which use other protocols. */
const UNSUPPORTED_NAME_PATTERN = /^(m04a?s|gb0\d|gt01|mx(05|06|10))(?![a-z\d])/i;

/**
 * Classifies a Bluetooth device by its advertised name. `profileId` is null when the player has to choose it.
 *
 * @returns {{ kind: 'printer' | 'unsupported' | 'unknown', profileId: string | null }}
 */
export function detectProfile(deviceName) {
    const name = deviceName.trim();
    if (UNSUPPORTED_NAME_PATTERN.test(name)) return { kind: 'unsupported', profileId: null };
    const match = NAME_PATTERNS.find(({ pattern }) => pattern.test(name));
    return match ? { kind: 'printer', profileId: match.profileId } : { kind: 'unknown', profileId: null };
}
