export const importKeys = {
  all: ['shelfImports'] as const,
  list: ['shelfImports', 'list'] as const,
  detail: (importId: string) => ['shelfImports', 'detail', importId] as const,
  rows: (importId: string, filter: object) =>
    ['shelfImports', 'rows', importId, filter] as const,
};
