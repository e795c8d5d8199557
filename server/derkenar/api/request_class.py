from typing import Any

from flask import Request


class ApiRequest(Request):
    """Reads an absent body as `{}`, so a request whose fields are all optional needs none."""

    def on_json_loading_failed(self, e: ValueError | None) -> Any:
        return super().on_json_loading_failed(e) if self.get_data() else {}
