/** A first-in, first-out buffer of at most `capacity` bytes. */
export function createByteQueue(capacity) {
    const storage = new Uint8Array(capacity);
    let start = 0;
    let end = 0;

    const getLength = () => end - start;
    const getFreeLength = () => capacity - getLength();

    /** Bytes that do not fit are lost. */
    function pushBytes(bytes) {
        const acceptedBytes = bytes.subarray(0, getFreeLength());
        if (end + acceptedBytes.length > capacity) {
            storage.set(storage.slice(start, end));
            end -= start;
            start = 0;
        }
        storage.set(acceptedBytes, end);
        end += acceptedBytes.length;
    }

    function takeBytes(length) {
        start += length;
        return storage.slice(start - length, start);
    }

    return { getLength, getFreeLength, pushBytes, takeBytes };
}
