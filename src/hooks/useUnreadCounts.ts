export const useUnreadConversationCount = (): number => 0;

export const useUnreadClubCount = (): number => 0;
