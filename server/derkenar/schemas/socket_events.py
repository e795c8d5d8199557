"""Socket payloads by event name. They enter the OpenAPI file, so the app's types cover them."""

from pydantic import BaseModel


class ClientEvents(BaseModel):
    """What a client sends."""


class ClientEventResults(BaseModel):
    """The `data` of each client event's acknowledgement."""


class ServerEvents(BaseModel):
    """What the server sends."""
