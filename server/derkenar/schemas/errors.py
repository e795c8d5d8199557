from datetime import datetime
from typing import Any

from pydantic import ConfigDict, Field

from derkenar.errors.common import ApiError
from derkenar.schemas.base import ResponseModel


class ErrorBodySchema(ResponseModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str
    message: str
    fields: dict[str, str] = Field(default_factory=dict)
    suspended_until: datetime | None = None
    retry_after_seconds: int = 0


def serialize_error(error: ApiError) -> dict[str, Any]:
    body = {"code": error.code, "message": error.message, **error.details}
    return ErrorBodySchema.model_validate(body).model_dump(mode="json", exclude_unset=True)
