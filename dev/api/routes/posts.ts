import {buildPhoto} from '../fixtures/photos';
import {buildComment, buildPost, buildPostAuthor} from '../fixtures/posts';
import {findRecord, toPage} from '../responses';
import type {Routes} from '../types';

const getCurrentTime = () => new Date().toISOString();

export const postsRoutes: Routes = {
  getFeed: ({records}) => toPage(records.posts),
  getDiscoverFeed: ({records}) => toPage(records.posts),
  listUserPosts: ({path, query, records}) =>
    toPage(
      records.posts.filter(
        post =>
          post.authorId === path.userId &&
          post.kind === (query?.kind ?? post.kind),
      ),
    ),
  listClubPosts: ({path, records}) =>
    toPage(records.posts.filter(post => post.clubId === path.clubId)),
  listBookReviews: ({path, records}) =>
    toPage(records.posts.filter(post => post.bookId === path.bookId)),

  getPost: ({path, records}) => findRecord(records.posts, path.postId),
  createPost: ({body, records}) => {
    const post = buildPost({
      ...body,
      author: buildPostAuthor(records.currentUser),
      photos: (body.photoKeys ?? []).map(buildPhoto),
      createdAt: getCurrentTime(),
    });
    records.posts.unshift(post);
    return post;
  },
  updatePost: ({path, body, records}) =>
    Object.assign(findRecord(records.posts, path.postId), body, {
      editedAt: getCurrentTime(),
    }),
  deletePost: ({path, records}) => {
    records.posts = records.posts.filter(post => post.id !== path.postId);
  },

  likePost: ({path, records}) => {
    const post = findRecord(records.posts, path.postId);
    return Object.assign(post, {isLiked: true, likeCount: post.likeCount + 1});
  },
  unlikePost: ({path, records}) => {
    const post = findRecord(records.posts, path.postId);
    return Object.assign(post, {isLiked: false, likeCount: post.likeCount - 1});
  },

  listComments: ({path, records}) =>
    toPage(records.comments.filter(comment => comment.postId === path.postId)),
  createComment: ({path, body, records}) => {
    const comment = buildComment(path.postId, {
      ...body,
      author: records.currentUser,
      createdAt: getCurrentTime(),
    });
    records.comments.push(comment);
    return comment;
  },
  updateComment: ({path, body, records}) =>
    Object.assign(findRecord(records.comments, path.commentId), body, {
      editedAt: getCurrentTime(),
    }),
  deleteComment: ({path, records}) => {
    records.comments = records.comments.filter(
      comment => comment.id !== path.commentId,
    );
  },
};
