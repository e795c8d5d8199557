import type tr from '../tr/users';
import type {Translation} from '../types';

const users: Translation<typeof tr> = {
  follow: 'Follow',
  following: 'Following',
  unfollow: 'Unfollow',
  followUser: 'Follow {{name}}',
  unfollowUser: 'Unfollow {{name}}',
  profile: {
    share: 'Share profile',
    options: 'Profile options',
    message: 'Message',
    followsYou: 'Follows you',
    notFoundTitle: 'This profile isn’t available',
    notFoundMessage: 'The account was deleted or is no longer visible to you.',
    posts: {
      title: 'Posts',
      emptyTitle: 'No posts yet',
      emptyMessage: 'When they share something, you’ll see it here.',
      ownEmptyMessage: 'Start with a line from the book in your hands.',
      compose: 'Write a post',
    },
    reviews: {
      title: 'Reviews',
      emptyTitle: 'No reviews yet',
      emptyMessage: 'When they review a book, you’ll see it here.',
      ownEmptyMessage: 'What did your last book leave you with?',
      compose: 'Write a review',
    },
  },
  lists: {
    followers: {
      title: 'Followers',
      countLabel_one: 'follower',
      countLabel_other: 'followers',
      emptyTitle: 'No followers yet',
      emptyMessage: 'Readers who follow this profile appear here.',
    },
    following: {
      title: 'Following',
      countLabel_one: 'following',
      countLabel_other: 'following',
      emptyTitle: 'Not following anyone yet',
      emptyMessage: 'Followed readers appear here.',
    },
  },
  search: {
    title: 'Find readers',
    placeholder: 'Name or handle',
    suggestions: 'Readers to meet',
    emptyTitle: 'No reader found',
    emptyMessage: 'Check the spelling, or search by handle.',
    noSuggestionsTitle: 'No suggestions for now',
    noSuggestionsMessage:
      'Share your profile to bring your reading friends along.',
  },
  editor: {
    title: 'Edit profile',
    addPhoto: 'Add photo',
    changePhoto: 'Change photo',
    bio: 'Bio',
    bioPlaceholder: 'What do you read, and where?',
  },
  errors: {self_follow: 'You can’t follow yourself.'},
};

export default users;
