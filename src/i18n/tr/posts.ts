const posts = {
  errors: { content_removed: 'Kaldırılan içerik değiştirilemez.' },
} as const;

export default posts;
