import * as v from 'valibot';

import { CUT_SIZES, MAX_CUTTER_OFFSET_MM, PRINTER_PROFILES } from 'Domain/Printing/profiles';

const PRINTER_STORAGE_KEY = 'printer';

function matchesProfile({ profileId, transport, paperWidthMm }) {
    const { transports, papers } = PRINTER_PROFILES[profileId];
    return transports.includes(transport) && papers.some(({ widthMm }) => widthMm === paperWidthMm);
}

const printerSchema = v.pipe(
    v.object({
        name: v.string(),
        profileId: v.picklist(Object.keys(PRINTER_PROFILES)),
        transport: v.picklist(['ble', 'wifi']),
        address: v.string(),
        paperWidthMm: v.number(),
        cutSize: v.picklist(Object.keys(CUT_SIZES)),
        cutterOffsetMm: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_CUTTER_OFFSET_MM))
    }),
    v.check(matchesProfile, 'transport or paperWidthMm does not belong to profileId')
);

/** What is known about one device. It outlives the pairing, since pairing again does not reset the printer. */
const deviceStateSchema = v.object({
    needsResynchronization: v.optional(v.boolean(), false),
    supportedReplyKinds: v.optional(v.array(v.string()), [])
});

export const DEFAULT_DEVICE_STATE = v.getDefaults(deviceStateSchema);

const documentSchema = v.object({
    printer: v.nullable(printerSchema),
    deviceStatesByAddress: v.record(v.string(), deviceStateSchema)
});

export function openPrinterDocument(userStorage) {
    return userStorage.openStorageKey(PRINTER_STORAGE_KEY, documentSchema);
}
