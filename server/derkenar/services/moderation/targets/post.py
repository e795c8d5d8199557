from uuid import UUID

from derkenar.access.lookup import get_row
from derkenar.access.reports import was_post_visible_since
from derkenar.database import lock_row, update_row
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.moderation import Sanction
from derkenar.models.post import Post
from derkenar.models.report import TargetType
from derkenar.models.user import User
from derkenar.queries.posts import list_photo_keys
from derkenar.services.moderation.evidence import (
    ContentCopy,
    Evidence,
    find_book_title,
    report_flagged_terms,
)
from derkenar.services.moderation.photos import set_photo_state


def collect_evidence(reporter: User, post_id: UUID) -> Evidence:
    post = get_row(Post, Post.id == post_id, was_post_visible_since(Post.created_at, reporter))
    return build_evidence(post)


def set_state(post_id: UUID, state: ContentState, _removal: Sanction) -> None:
    post = db.session.get_one(Post, post_id)
    lock_row(post)
    update_row(post, {"state": state})
    set_photo_state(list_photo_keys(post), state)


def check_post_terms(post: Post) -> None:
    report_flagged_terms(post.text, lambda: build_evidence(post))


def build_evidence(post: Post) -> Evidence:
    return Evidence(TargetType.POST, post.id, copy_post(post))


def copy_post(post: Post) -> ContentCopy:
    title = find_book_title(post.book_id)
    return ContentCopy(post.author_id, post.text, post.created_at, title, list_photo_keys(post))
