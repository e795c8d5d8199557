/** Returns `MM:SS`, or `HH:MM:SS` from one hour on. */
export const formatElapsedTime = (milliseconds: number): string =>
  new Date(milliseconds).toISOString().slice(11, 19).replace(/^00:/, '');
