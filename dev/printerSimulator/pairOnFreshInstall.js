import { getSimulatedPrinter } from './index';
import { PRINTER_STORAGE_KEY } from 'Data/User/printer';

/** Pairs the simulated Epson unless a printer was ever paired or forgotten. `app` is the result of startApp. */
export async function pairOnFreshInstall({ adapters, managers }) {
    const isFreshInstall = (await adapters.keyValueStorage.getItem(PRINTER_STORAGE_KEY)) === null;
    if (isFreshInstall) await managers.printer.pairPrinter(getSimulatedPrinter());
}
