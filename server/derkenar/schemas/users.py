from datetime import datetime

from derkenar.models.city import City
from derkenar.schemas.base import PageQuery
from derkenar.schemas.fields import SearchText
from derkenar.schemas.summaries import UserSummarySchema


class UserSearchQuery(PageQuery):
    q: SearchText = ""


class ListedUserSchema(UserSummarySchema):
    city: City | None
    is_following: bool


class ProfileSchema(ListedUserSchema):
    """`is_following` is the viewer's follow of this user, `is_follower` the reverse."""

    bio: str
    follower_count: int
    following_count: int
    is_follower: bool
    created_at: datetime
