from uuid import uuid4

from limits import RateLimitItemPerHour

from derkenar.access.media import require_signed_url
from derkenar.access.users import require_not_suspended
from derkenar.database import insert_row
from derkenar.errors.media import PhotoTooLargeError
from derkenar.integrations.media_storage import read_media_file, write_media_files
from derkenar.integrations.rate_limits import enforce_rate_limit
from derkenar.models.media import Media
from derkenar.models.user import User
from derkenar.schemas.media import MediaQuery
from derkenar.services.media.images import convert_image
from derkenar.utils.threads import run_cpu_bound

MAX_PHOTO_BYTES = 10 * 1024 * 1024
UPLOAD_LIMIT = RateLimitItemPerHour(300)


def upload_media(actor: User, content: bytes) -> Media:
    require_not_suspended(actor)
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError
    enforce_rate_limit(UPLOAD_LIMIT, f"upload:{actor.id}")

    image = run_cpu_bound(lambda: convert_image(content))
    key = str(uuid4())
    write_media_files(key, image.files)
    return insert_row(Media(key=key, owner_id=actor.id, width=image.width, height=image.height))


def download_media(key: str, query: MediaQuery) -> bytes:
    require_signed_url(key, query.expires, query.signature)
    return read_media_file(key, query.size)
