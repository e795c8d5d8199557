from uuid import uuid4

from derkenar.models.media import Media
from tests.factories.rows import save_row


def create_media(owner, **overrides):
    """Create the row of an upload, without its files."""
    return save_row(Media(key=uuid4().hex, owner_id=owner.id, width=800, height=600, **overrides))
