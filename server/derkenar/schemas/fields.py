"""Field types that several requests share."""

from datetime import UTC, datetime
from typing import Annotated

from apiflask.fields import UploadFile
from pydantic import AfterValidator, AwareDatetime, BaseModel, Field, StringConstraints

Rating = Annotated[float, Field(ge=0.5, le=5, multiple_of=0.5, strict=True)]
SearchText = Annotated[str, StringConstraints(max_length=200)]
MediaKey = Annotated[str, StringConstraints(min_length=1, max_length=100)]
ClientKey = Annotated[str, StringConstraints(pattern=r"^[!-~]{1,100}$")]
UtcDatetime = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda value: value.astimezone(UTC)),
]
# In an update, null clears a text that is stored as "" when absent.
NULL_AS_EMPTY_TEXT = AfterValidator(lambda text: text or "")


class IdempotencyHeaders(BaseModel):
    """Repeating a request with the same `Idempotency-Key` returns the first result."""

    idempotency_key: ClientKey


class OptionalIdempotencyHeaders(BaseModel):
    """Like `IdempotencyHeaders`; without the header each request creates a row."""

    idempotency_key: ClientKey | None = None


class FileUploadRequest(BaseModel):
    file: UploadFile
