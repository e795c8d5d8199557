from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, exists, or_, select

from derkenar.access.clubs import get_readable_club
from derkenar.access.posts import is_post_visible
from derkenar.access.users import get_visible_user
from derkenar.access.viewer import VIEWER_ID
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.follow import Follow
from derkenar.models.post import Like, Post, PostPhoto
from derkenar.models.user import User
from derkenar.queries.pagination import (
    AnySelect,
    PaginatedStatement,
    fetch_page,
    paginate_statement,
)
from derkenar.queries.rows import build_json_array, build_json_object, fetch_one
from derkenar.queries.summaries import (
    get_user_summary_fields,
    select_book_summary,
    select_club_summary,
    select_photo,
)
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.posts import PostSchema, UserPostsQuery

KIND = bindparam("kind", type_=Post.kind.type)


def select_posts() -> AnySelect:
    """Select the fields of PostSchema. The caller applies `is_post_visible`."""
    return select(
        Post.id,
        Post.author_id,
        Post.kind,
        Post.text,
        Post.is_spoiler,
        Post.book_id,
        Post.rating,
        Post.club_id,
        Post.is_members_only,
        Post.like_count,
        Post.comment_count,
        Post.state,
        Post.created_at,
        Post.edited_at,
        select_post_author().label("author"),
        select_post_photos().label("photos"),
        select_book_summary(Post.book_id).label("book"),
        select_club_summary(Post.club_id).label("club"),
        exists().where(Like.post_id == Post.id, Like.user_id == VIEWER_ID).label("is_liked"),
    )


def select_post_author() -> ScalarSelect[Any]:
    is_following = exists().where(Follow.follower_id == VIEWER_ID, Follow.followee_id == User.id)
    author = build_json_object(**get_user_summary_fields(), is_following=is_following)
    return select(author).where(User.id == Post.author_id).scalar_subquery()


def select_post_photos() -> ColumnElement[Any]:
    photos = (
        select(select_photo(PostPhoto.media_key))
        .where(PostPhoto.post_id == Post.id)
        .order_by(PostPhoto.position)
    )
    return build_json_array(photos)


def paginate_posts(*conditions: ColumnElement[bool]) -> PaginatedStatement:
    return paginate_statement(
        select_posts().where(is_post_visible(), *conditions),
        order_by=[Post.created_at, Post.id],
        descending=True,
    )


POST_BY_ID = select_posts().where(Post.id == bindparam("post_id"), is_post_visible())
PUBLIC_POSTS = paginate_posts(~Post.is_members_only, Post.state == ContentState.VISIBLE)
USER_POSTS = paginate_posts(
    Post.author_id == bindparam("user_id"), or_(KIND.is_(None), Post.kind == KIND)
)
CLUB_POSTS = paginate_posts(Post.club_id == bindparam("club_id"))


def get_post(viewer: User, post_id: UUID) -> PostSchema:
    return fetch_one(POST_BY_ID, PostSchema, viewer_id=viewer.id, post_id=post_id)


def list_public_posts(viewer: User, query: PageQuery) -> Page[PostSchema]:
    return fetch_page(PUBLIC_POSTS, PostSchema, query, viewer_id=viewer.id)


def list_user_posts(viewer: User, user_id: UUID, query: UserPostsQuery) -> Page[PostSchema]:
    user = get_visible_user(viewer, user_id)
    return fetch_page(
        USER_POSTS, PostSchema, query, viewer_id=viewer.id, user_id=user.id, kind=query.kind
    )


def list_club_posts(viewer: User, club_id: UUID, query: PageQuery) -> Page[PostSchema]:
    club = get_readable_club(viewer, club_id)
    return fetch_page(CLUB_POSTS, PostSchema, query, viewer_id=viewer.id, club_id=club.id)


def list_photo_keys(post: Post) -> list[str]:
    keys = select(PostPhoto.media_key).filter_by(post_id=post.id).order_by(PostPhoto.position)
    return list(db.session.scalars(keys))
