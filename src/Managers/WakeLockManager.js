/** Keeps the screen on while at least one owner, such as the board or the print queue, holds a lock. */
export function createWakeLockManager({ adapters }) {
    const ownerNames = new Set();

    function setWakeLock(ownerName, isHeld) {
        if (isHeld) ownerNames.add(ownerName);
        else ownerNames.delete(ownerName);
        adapters.screen.setKeepAwake(ownerNames.size > 0);
    }

    return { setWakeLock };
}
