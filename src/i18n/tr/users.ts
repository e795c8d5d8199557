const users = {
  follow: 'Takip et',
  following: 'Takiptesin',
  unfollow: 'Takibi bırak',
  followUser: 'Takip et: {{name}}',
  unfollowUser: 'Takibi bırak: {{name}}',
  errors: {self_follow: 'Kendini takip edemezsin.'},
} as const;

export default users;
