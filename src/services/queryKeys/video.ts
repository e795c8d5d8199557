export const videoKeys = {
  clubCalls: ['video', 'clubCall'] as const,
  clubCall: (clubId: string) => ['video', 'clubCall', clubId] as const,
  pageUrl: (requestId: string) => ['video', 'pageUrl', requestId] as const,
};
