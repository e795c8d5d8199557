const HASH_MULTIPLIER = 48_271;
const HASH_MODULUS = 2_147_483_647;

const hashText = (text: string): number =>
  Array.from(text).reduce(
    (hash, character) =>
      ((hash + character.charCodeAt(0)) * HASH_MULTIPLIER) % HASH_MODULUS,
    0,
  );

/** Selects the same element of `options` for the same `key` on every device. */
export const selectByHash = <Option>(
  options: readonly Option[],
  key: string,
): Option => {
  const option = options[hashText(key) % options.length];
  if (option === undefined) {
    throw new RangeError('options must contain at least one element');
  }
  return option;
};
