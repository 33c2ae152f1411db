import { getSimulatedPrinter } from './index';
import { createUserStorage } from 'Data/createUserStorage';
import { openPrinterDocument } from 'Data/User/printer';

/** Stores `printer` as paired, unless a printer was ever paired or forgotten. Call it before the app starts. */
export async function seedPairedPrinter(adapters, printer = getSimulatedPrinter()) {
    const printerDocument = openPrinterDocument(createUserStorage(adapters, () => {}));
    const isFreshInstall = (await printerDocument.loadData()) === null;
    if (isFreshInstall) await printerDocument.saveData({ printer, deviceStatesByAddress: {} });
}
