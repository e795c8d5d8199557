from collections.abc import Sequence

from sqlalchemy import ColumnElement, delete, select

from derkenar.access.media import require_own_media
from derkenar.database import update_row
from derkenar.extensions import db
from derkenar.models.post import Post, PostPhoto
from derkenar.models.user import User
from derkenar.queries.posts import list_photo_keys
from derkenar.services.media.purge import delete_detached_media
from derkenar.utils.clock import get_current_time


def replace_photos(actor: User, post: Post, keys: list[str]) -> None:
    previous_keys = list_photo_keys(post)
    if previous_keys == keys:
        return
    require_own_media(actor, keys)
    detach_photos(Post.id == post.id)
    attach_photos(post, keys)
    delete_detached_media(previous_keys)
    update_row(post, {"edited_at": get_current_time()})


def attach_photos(post: Post, keys: list[str]) -> None:
    db.session.add_all(
        PostPhoto(post_id=post.id, position=index, media_key=key) for index, key in enumerate(keys)
    )
    db.session.flush()


def detach_photos(post_condition: ColumnElement[bool]) -> Sequence[str]:
    photos = delete(PostPhoto).where(PostPhoto.post_id.in_(select(Post.id).where(post_condition)))
    return db.session.scalars(photos.returning(PostPhoto.media_key)).all()
