from typing import Any

from flask.json.provider import JSONProvider
from pydantic_core import from_json, to_json


class PydanticJsonProvider(JSONProvider):
    """Faster than the standard library, and rejects deep nesting, NaN and lone surrogates."""

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        return to_json(obj).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        # An absent body reads as null, so a request whose fields are all optional needs none.
        return from_json(s or "null", allow_inf_nan=False)
