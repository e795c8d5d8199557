from io import BytesIO
from uuid import uuid4

from PIL import Image

from derkenar.models.media import Media
from tests.factories.rows import save_row


def create_media(owner, **overrides):
    """Create the row of an upload, without its files."""
    return save_row(Media(key=uuid4().hex, owner_id=owner.id, width=800, height=600, **overrides))


def encode_image(size=(64, 48), image_format="JPEG", mode="RGB", color="teal", **save_options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def upload_photo(client, content=None):
    """Upload `content`, or a small JPEG, and return the response."""
    file = BytesIO(encode_image() if content is None else content)
    return client.post("/media", data={"file": (file, "photo.jpg")})
