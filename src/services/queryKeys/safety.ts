export const safetyKeys = {
  blockedUsers: ['safety', 'blockedUsers'],
  flaggedTerms: ['safety', 'flaggedTerms'],
  ownSanctions: ['safety', 'ownSanctions'],
} as const;
