from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.queries import user_search, users
from derkenar.schemas.auth import HandleQuery
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.users import ListedUserSchema, ProfileSchema, UserSearchQuery
from derkenar.services import follows

blueprint = APIBlueprint("users", __name__)


@blueprint.get("/users")
@blueprint.input(UserSearchQuery, location="query", arg_name="query")
@blueprint.output(Page[ListedUserSchema])
def search_users(query: UserSearchQuery) -> Page[ListedUserSchema]:
    return user_search.search_users(get_actor(), query)


@blueprint.get("/user-suggestions")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[ListedUserSchema])
def list_suggested_users(query: PageQuery) -> Page[ListedUserSchema]:
    return user_search.list_suggested_users(get_actor(), query)


@blueprint.get("/user-lookup")
@blueprint.input(HandleQuery, location="query", arg_name="query")
@blueprint.output(ProfileSchema)
def get_profile_by_handle(query: HandleQuery) -> ProfileSchema:
    return users.get_profile_by_handle(get_actor(), query.handle)


@blueprint.get("/users/<uuid:user_id>")
@blueprint.output(ProfileSchema)
def get_profile(user_id: UUID) -> ProfileSchema:
    return users.get_profile(get_actor(), user_id)


@blueprint.get("/users/<uuid:user_id>/followers")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[ListedUserSchema])
def list_followers(user_id: UUID, query: PageQuery) -> Page[ListedUserSchema]:
    return users.list_followers(get_actor(), user_id, query)


@blueprint.get("/users/<uuid:user_id>/following")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[ListedUserSchema])
def list_followees(user_id: UUID, query: PageQuery) -> Page[ListedUserSchema]:
    return users.list_followees(get_actor(), user_id, query)


@blueprint.put("/users/<uuid:user_id>/follow")
@blueprint.output({}, status_code=204)
def follow_user(user_id: UUID) -> str:
    follows.follow_user(get_actor(), user_id)
    return ""


@blueprint.delete("/users/<uuid:user_id>/follow")
@blueprint.output({}, status_code=204)
def unfollow_user(user_id: UUID) -> str:
    follows.end_follow(get_actor().id, user_id)
    return ""
