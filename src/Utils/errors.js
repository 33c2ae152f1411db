/** Returns an Error whose `code` tells callers the cause. */
export function createCodedError(code, message) {
    return Object.assign(new Error(message), { code });
}
