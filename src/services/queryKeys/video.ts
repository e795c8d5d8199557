export const videoKeys = {
  clubCall: (clubId: string) => ['video', 'clubCall', clubId] as const,
  pageUrl: (requestId: string) => ['video', 'pageUrl', requestId] as const,
};
