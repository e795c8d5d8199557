import json
from functools import cache
from pathlib import Path
from random import Random
from typing import Any
from uuid import uuid4

from sqlalchemy import select

from derkenar.extensions import db
from derkenar.models.post import Post, PostKind
from derkenar.models.user import User
from derkenar.schemas.posts import CreatePostRequest
from derkenar.services.comments import create_comment
from derkenar.services.likes import like_post
from derkenar.services.media.files import upload_media
from derkenar.services.posts import create_post

from .clock import rewind_clock
from .illustrations import landscapes, still_lifes
from .lookups import get_book, get_club, get_user

Record = dict[str, Any]

ILLUSTRATIONS = {
    "annotated_book": still_lifes.draw_annotated_book,
    "balloons": landscapes.draw_balloons,
    "bookshelf": still_lifes.draw_bookshelf,
    "ferry": landscapes.draw_ferry,
    "highlands": landscapes.draw_highlands,
    "lighthouse": landscapes.draw_lighthouse,
    "tea_and_books": still_lifes.draw_tea_and_books,
}


def seed_posts() -> None:
    records = json.loads(Path(__file__).with_name("posts.json").read_text(encoding="utf-8"))
    for record in reversed(records):
        with rewind_clock(hours=record["ageHours"]):
            post = publish_post(record)
        add_likes(post, record)
        add_comments(post, record)


def publish_post(record: Record) -> Post:
    author = get_user(record["author"])
    request = CreatePostRequest(
        kind=PostKind.REVIEW if "rating" in record else PostKind.THOUGHT,
        text=record["text"],
        is_spoiler=record.get("isSpoiler", False),
        photo_keys=[upload_illustration(author, name) for name in record.get("photos", [])],
        book_id=get_book(record["book"]).id if "book" in record else None,
        rating=record.get("rating"),
        club_id=get_club(record["club"]).id if "club" in record else None,
    )
    return create_post(author, request, str(uuid4()))


def upload_illustration(owner: User, name: str) -> str:
    return upload_media(owner, render_illustration(name)).key


@cache
def render_illustration(name: str) -> bytes:
    return ILLUSTRATIONS[name]().encode_jpeg()


def add_likes(post: Post, record: Record) -> None:
    users = db.session.scalars(select(User).where(User.id != post.author_id).order_by(User.handle))
    for index, user in enumerate(Random(post.text).sample(users.all(), record["likeCount"])):
        with rewind_clock(hours=record["ageHours"] * 0.95 ** (index + 1)):
            like_post(user, post.id)


def add_comments(post: Post, record: Record) -> None:
    for index, comment in enumerate(record.get("comments", [])):
        with rewind_clock(hours=record["ageHours"] * 0.8 ** (index + 1)):
            create_comment(get_user(comment["author"]), post.id, comment["text"])
