// A schema library would double the cost of importing a record on Hermes, so fields are checked as they are read.

/** Returns `value`, or `fallback` when it is absent. Throws a TypeError for another type, or without a fallback. */
export function readString(value, fallback) {
    const result = value ?? fallback;
    if (typeof result === 'string' || result === null) return result;
    throw new TypeError(`Expected a string field, received ${typeof value}`);
}
