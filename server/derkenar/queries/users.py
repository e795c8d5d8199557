from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, select, true
from sqlalchemy.orm import aliased

from derkenar.access.users import get_visible_user, is_user_visible
from derkenar.access.viewer import VIEWER_ID, IdColumn
from derkenar.models.follow import Follow
from derkenar.models.user import User
from derkenar.queries.pagination import PaginatedStatement, fetch_page, paginate_statement
from derkenar.queries.rows import fetch_one
from derkenar.queries.summaries import get_user_summary_fields, label_fields
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.users import ListedUserSchema, ProfileSchema


def is_following(follower_id: IdColumn, followee_id: IdColumn) -> ColumnElement[bool]:
    follow = aliased(Follow)
    # A scalar subquery is always one index lookup; EXISTS may hash all of a user's follows.
    match = select(true()).where(
        follow.follower_id == follower_id, follow.followee_id == followee_id
    )
    return match.correlate_except(follow).scalar_subquery().is_not(None)


LISTED_USERS = select(
    *label_fields(get_user_summary_fields()),
    User.city,
    is_following(VIEWER_ID, User.id).label("is_following"),
)
PROFILES = LISTED_USERS.add_columns(
    User.bio,
    User.follower_count,
    User.following_count,
    User.created_at,
    is_following(User.id, VIEWER_ID).label("is_follower"),
).where(is_user_visible())
PROFILE_BY_ID = PROFILES.where(User.id == bindparam("user_id"))
PROFILE_BY_HANDLE = PROFILES.where(User.handle == bindparam("handle"))


def paginate_follows(
    *, owner_id: SQLColumnExpression[UUID], listed_id: SQLColumnExpression[UUID]
) -> PaginatedStatement:
    users = LISTED_USERS.join_from(Follow, User, User.id == listed_id).where(
        owner_id == bindparam("user_id"), is_user_visible()
    )
    return paginate_statement(users, order_by=[Follow.created_at, listed_id], descending=True)


FOLLOWERS = paginate_follows(owner_id=Follow.followee_id, listed_id=Follow.follower_id)
FOLLOWEES = paginate_follows(owner_id=Follow.follower_id, listed_id=Follow.followee_id)


def get_profile(viewer: User, user_id: UUID) -> ProfileSchema:
    return fetch_one(PROFILE_BY_ID, ProfileSchema, viewer_id=viewer.id, user_id=user_id)


def get_profile_by_handle(viewer: User, handle: str) -> ProfileSchema:
    return fetch_one(PROFILE_BY_HANDLE, ProfileSchema, viewer_id=viewer.id, handle=handle)


def list_followers(viewer: User, user_id: UUID, query: PageQuery) -> Page[ListedUserSchema]:
    owner = get_visible_user(viewer, user_id)
    return fetch_page(FOLLOWERS, ListedUserSchema, query, viewer_id=viewer.id, user_id=owner.id)


def list_followees(viewer: User, user_id: UUID, query: PageQuery) -> Page[ListedUserSchema]:
    owner = get_visible_user(viewer, user_id)
    return fetch_page(FOLLOWEES, ListedUserSchema, query, viewer_id=viewer.id, user_id=owner.id)
