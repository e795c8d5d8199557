/** Returns the fields that an edit changed, so that it overwrites no one else's change. */
export const pickChangedFields = <Fields extends object>(
  previous: Fields,
  next: Fields,
): Partial<Fields> => {
  const changes: Partial<Fields> = {};
  for (const name in next) {
    if (next[name] !== previous[name]) {
      changes[name] = next[name];
    }
  }
  return changes;
};
