import type tr from '../tr/users';
import type {Translation} from '../types';

const users: Translation<typeof tr> = {
  follow: 'Follow',
  following: 'Following',
  unfollow: 'Unfollow',
  followUser: 'Follow {{name}}',
  unfollowUser: 'Unfollow {{name}}',
  errors: {self_follow: 'You can’t follow yourself.'},
};

export default users;
