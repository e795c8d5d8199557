from pydantic import Field

from derkenar.schemas.base import QueryModel
from derkenar.utils.media_urls import MediaSize


class MediaQuery(QueryModel):
    """The query string of a photo's `url`. Without its signature the photo is not found."""

    size: MediaSize = "full"
    expires: int = Field(default=0, ge=0, le=2**40)
    signature: str = Field(default="", max_length=100)
