// Compares a step's result with what it expects. What an expectation leaves out is not compared,
// apart from a refusal; a list must have the expected length.
const isGroup = (value) => typeof value === 'object' && value !== null;

const shown = (value) => (value === undefined ? 'nothing' : JSON.stringify(value));

const haveOneShape = (expected, actual) =>
    isGroup(expected) &&
    isGroup(actual) &&
    Array.isArray(expected) === Array.isArray(actual) &&
    (!Array.isArray(expected) || expected.length === actual.length);

const between = (expected, actual, keys) => {
    if (haveOneShape(expected, actual)) {
        return Object.keys(expected).flatMap((key) => between(expected[key], actual[key], [...keys, key]));
    }
    return expected === (actual ?? null)
        ? []
        : [`${keys.join('.')}: expected ${shown(expected)}, actual ${shown(actual)}`];
};

export const differences = (expected = {}, actual = {}) =>
    actual.refused && !('refused' in expected)
        ? [`refused: expected nothing, actual ${shown(actual)}`]
        : between(expected, actual, []);
