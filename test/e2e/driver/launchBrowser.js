import { chromium } from 'playwright-core';
import which from 'which';

export async function launchBrowser() {
    const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium', { nothrow: true }));
    if (!executablePath) throw new Error('No chromium executable is on PATH, and CHROMIUM_PATH is not set');
    return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}
