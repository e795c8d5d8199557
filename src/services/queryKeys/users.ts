export type FollowRelation = 'followers' | 'following';

const lists = ['users', 'list'] as const;
const profiles = ['users', 'profile'] as const;

export const userKeys = {
  all: ['users'] as const,
  lists,
  search: (text: string | null) => [...lists, 'search', text] as const,
  suggestions: [...lists, 'suggestions'] as const,
  follows: (userId: string, relation: FollowRelation) =>
    [...lists, relation, userId] as const,
  profiles,
  profile: (userId: string) => [...profiles, 'id', userId] as const,
  profileByHandle: (handle: string) => [...profiles, 'handle', handle] as const,
};
