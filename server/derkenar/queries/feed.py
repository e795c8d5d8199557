"""The feed merges the newest posts of each followed author and each club, read by index.

One scan of `posts` with an OR of the two conditions reads the whole table for a user who
follows few people. Visibility applies before each LIMIT, so hidden posts leave no gap.
"""

from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Subquery, bindparam, select, true, tuple_, union, union_all

from derkenar.access.clubs import select_member_club_ids
from derkenar.access.posts import is_post_visible
from derkenar.access.viewer import VIEWER_ID
from derkenar.models.follow import Follow
from derkenar.models.post import Post
from derkenar.models.user import User
from derkenar.queries.pagination import ROW_LIMIT, AnySelect, PaginatedStatement, fetch_page
from derkenar.queries.posts import select_posts
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.posts import PostSchema

CURSOR = tuple_(
    bindparam("cursor_0", type_=Post.created_at.type), bindparam("cursor_1", type_=Post.id.type)
)
SORT_KEY_ADAPTER: TypeAdapter[Any] = TypeAdapter(tuple[datetime, UUID])


def select_newest_posts(*conditions: ColumnElement[bool]) -> AnySelect:
    """Select the sort keys of one page of the visible posts that meet `conditions`."""
    return (
        select(Post.created_at, Post.id)
        .where(*conditions, is_post_visible())
        .order_by(Post.created_at.desc(), Post.id.desc())
        .limit(ROW_LIMIT)
        .correlate_except(Post)
    )


def select_recent_authors(is_after_cursor: ColumnElement[bool]) -> Subquery:
    """A page of N posts can only come from the N authors whose newest post is the most recent."""
    authors = union_all(
        select(Follow.followee_id.label("id")).where(Follow.follower_id == VIEWER_ID),
        select(VIEWER_ID),
    ).subquery()
    newest = select_newest_posts(Post.author_id == authors.c.id, is_after_cursor).limit(1).lateral()
    return (
        select(authors.c.id)
        .join(newest, true())
        .order_by(newest.c.created_at.desc(), newest.c.id.desc())
        .limit(ROW_LIMIT)
        .subquery()
    )


def select_page_keys(is_after_cursor: ColumnElement[bool]) -> Subquery:
    authors = select_recent_authors(is_after_cursor)
    clubs = select_member_club_ids().subquery()
    author_posts = select_newest_posts(Post.author_id == authors.c.id, is_after_cursor).lateral()
    club_posts = select_newest_posts(Post.club_id == clubs.c.club_id, is_after_cursor).lateral()
    keys = union(
        select(author_posts).join_from(authors, author_posts, true()),
        select(club_posts).join_from(clubs, club_posts, true()),
    )
    columns = keys.selected_columns
    return keys.order_by(columns.created_at.desc(), columns.id.desc()).limit(ROW_LIMIT).subquery()


def select_feed_page(is_after_cursor: ColumnElement[bool]) -> AnySelect:
    keys = select_page_keys(is_after_cursor)
    return (
        select_posts()
        .add_columns(keys.c.created_at.label("sort_key_0"), keys.c.id.label("sort_key_1"))
        .join_from(keys, Post, Post.id == keys.c.id)
        .order_by(keys.c.created_at.desc(), keys.c.id.desc())
    )


FEED = PaginatedStatement(
    first_page=select_feed_page(true()),
    next_page=select_feed_page(tuple_(Post.created_at, Post.id) < CURSOR),
    sort_key_adapter=SORT_KEY_ADAPTER,
)


def list_feed_posts(viewer: User, query: PageQuery) -> Page[PostSchema]:
    return fetch_page(FEED, PostSchema, query, viewer_id=viewer.id)
