export const SHELF_ICONS = {
  read: 'check',
  reading: 'book-open',
  want: 'bookmark',
} as const;
