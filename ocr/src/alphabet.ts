const ASCII = Array.from({ length: 95 }, (_, index) => String.fromCharCode(0x20 + index));

/**
 * The characters that the recogniser is cut down to, by output class; class 0 is "no character".
 * It was trained on Chinese text too, so it often takes a Latin mark for a full-width one.
 */
export const ALPHABET: readonly string[] = ['', ...ASCII, ...'éèÉ±®·•，、：；（）'];
