"""The feed has two plans that give the same page.

The merge reads each followed author's posts by index, so its cost grows with the follows.
The scan filters the newest posts of all users, so its cost shrinks with the follows.
"""

from sqlalchemy import Subquery, case, or_, select, true, union, union_all

from derkenar.access.clubs import is_club_member, select_member_club_ids
from derkenar.access.posts import is_post_visible
from derkenar.access.viewer import VIEWER_ID
from derkenar.models.follow import Follow
from derkenar.models.post import Post
from derkenar.models.user import User
from derkenar.queries.merged_posts import (
    Condition,
    paginate_merged_posts,
    select_keys_per_source,
    select_newest_keys,
)
from derkenar.queries.pagination import ROW_LIMIT, fetch_page
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.posts import PostSchema

SCAN_MIN_FOLLOW_COUNT = 200
SCAN_MAX_POST_COUNT = 15_000

AUTHOR_IDS = union_all(
    select(Follow.followee_id.label("id")).where(Follow.follower_id == VIEWER_ID), select(VIEWER_ID)
)


def select_recent_authors(is_after_cursor: Condition) -> Subquery:
    """A page of N posts can only come from the N authors whose newest post is the most recent."""
    authors = AUTHOR_IDS.subquery()
    newest = select_newest_keys(Post.author_id == authors.c.id, is_after_cursor).limit(1).lateral()
    return (
        select(authors.c.id)
        .join(newest, true())
        .order_by(newest.c.created_at.desc(), newest.c.id.desc())
        .limit(ROW_LIMIT)
        .subquery()
    )


def select_merged_keys(is_after_cursor: Condition) -> Subquery:
    authors = select_recent_authors(is_after_cursor)
    clubs = select_member_club_ids().subquery()
    return union(
        select_keys_per_source(authors, Post.author_id == authors.c.id, is_after_cursor),
        select_keys_per_source(clubs, Post.club_id == clubs.c.club_id, is_after_cursor),
    ).subquery()


def select_scanned_keys(is_after_cursor: Condition) -> Subquery:
    """Reads only the index, and checks the visibility of the few posts that are in the feed."""
    recent = (
        select(Post.created_at, Post.id, Post.author_id, Post.club_id)
        .where(is_after_cursor)
        .order_by(Post.created_at.desc(), Post.id.desc())
        .limit(SCAN_MAX_POST_COUNT)
        .subquery()
    )
    is_in_feed = or_(recent.c.author_id.in_(AUTHOR_IDS), is_club_member(recent.c.club_id))
    is_visible = select(is_post_visible()).where(Post.id == recent.c.id).scalar_subquery()
    # CASE fixes the order in which PostgreSQL evaluates the two conditions.
    return select(recent.c.created_at, recent.c.id).where(case((is_in_feed, is_visible))).subquery()


MERGED_FEED = paginate_merged_posts(select_merged_keys)
SCANNED_FEED = paginate_merged_posts(select_scanned_keys)


def list_feed_posts(viewer: User, query: PageQuery) -> Page[PostSchema]:
    if viewer.following_count >= SCAN_MIN_FOLLOW_COUNT:
        page = fetch_page(SCANNED_FEED, PostSchema, query, viewer_id=viewer.id)
        # A last page may only mean that the scan reached SCAN_MAX_POST_COUNT.
        if page.next_cursor:
            return page
    return fetch_page(MERGED_FEED, PostSchema, query, viewer_id=viewer.id)
