"""The lists of posts."""

from uuid import UUID

from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor
from derkenar.queries import feed, posts, reviews
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.posts import BookReviewsQuery, PostSchema, UserPostsQuery

blueprint = APIBlueprint("feed", __name__)


@blueprint.get("/feed")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[PostSchema])
def get_feed(query: PageQuery) -> Page[PostSchema]:
    return feed.list_feed_posts(get_actor(), query)


@blueprint.get("/discover")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[PostSchema])
def get_discover_feed(query: PageQuery) -> Page[PostSchema]:
    return posts.list_public_posts(get_actor(), query)


@blueprint.get("/users/<uuid:user_id>/posts")
@blueprint.input(UserPostsQuery, location="query", arg_name="query")
@blueprint.output(Page[PostSchema])
def list_user_posts(user_id: UUID, query: UserPostsQuery) -> Page[PostSchema]:
    return posts.list_user_posts(get_actor(), user_id, query)


@blueprint.get("/clubs/<uuid:club_id>/posts")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(Page[PostSchema])
def list_club_posts(club_id: UUID, query: PageQuery) -> Page[PostSchema]:
    return posts.list_club_posts(get_actor(), club_id, query)


@blueprint.get("/books/<uuid:book_id>/reviews")
@blueprint.input(BookReviewsQuery, location="query", arg_name="query")
@blueprint.output(Page[PostSchema])
def list_book_reviews(book_id: UUID, query: BookReviewsQuery) -> Page[PostSchema]:
    return reviews.list_book_reviews(get_actor(), book_id, query)
