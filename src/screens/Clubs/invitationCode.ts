export const CODE_PATTERN = /^[A-Z0-9]{8}$/;

/** Ignores case, spaces and hyphens. */
export const normalizeCode = (text: string): string =>
  text.replace(/[\s-]/g, '').toUpperCase();

export const formatCode = (code: string): string =>
  `${code.slice(0, 4)}-${code.slice(4)}`;
