from typing import Any, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

# The default of an update field that may be omitted but not null. Read such a request with
# `model_dump(exclude_unset=True)`. Typed as Any so that it is a valid default of every type.
OMITTED: Any = Field(default_factory=lambda: None)


class RequestModel(BaseModel):
    """A request body or socket payload. Strings are trimmed and unknown fields rejected."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, str_strip_whitespace=True, extra="forbid"
    )

    @field_validator("*")
    @classmethod
    def reject_nul_characters(cls, value: object) -> object:
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\0" in item for item in items):
            raise ValueError("Text must not contain NUL characters")
        return value


class QueryModel(RequestModel):
    """The parameters of a query string."""

    model_config = ConfigDict(extra="ignore")


class ResponseModel(BaseModel):
    """A response body or server event. OpenAPI lists `PostSchema` as `Post`."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_mode_override="serialization",
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:
        """APIFlask requests validation mode, which fails for a model that nests another twice."""
        kwargs["mode"] = "serialization"
        return super().model_json_schema(*args, **kwargs)


ItemT = TypeVar("ItemT", bound=ResponseModel)


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class PageQuery(QueryModel):
    cursor: str | None = Field(default=None, max_length=4000)
    limit: int = Field(default=20, ge=1, le=100)
