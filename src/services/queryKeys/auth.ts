export const authKeys = {
  currentUser: ['auth', 'currentUser'] as const,
  handleAvailability: (handle: string | null) =>
    ['auth', 'handleAvailability', handle] as const,
};
