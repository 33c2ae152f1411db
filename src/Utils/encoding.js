import { strFromU8, strToU8 } from 'fflate';

// A binary string holds one byte per character. Hermes has no TextDecoder, and the built-in
// escape/decodeURIComponent pair is over 20 times faster there than a UTF-8 decoder in JavaScript.

/** Throws a URIError when `binaryString` is not valid UTF-8 or ends inside a character. */
export function decodeUtf8(binaryString) {
    return decodeURIComponent(escape(binaryString));
}

/** Returns a binary string. Throws a URIError on a lone surrogate, which JSON.stringify never emits. */
export function encodeUtf8(text) {
    return unescape(encodeURIComponent(text));
}

export function decodeBase64(base64) {
    return strToU8(atob(base64), true);
}

export function encodeBase64(bytes) {
    return btoa(strFromU8(bytes, true));
}
