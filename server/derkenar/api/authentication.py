"""Every view requires a session token unless it is marked with `allow_anonymous`."""

from collections.abc import Callable
from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import TypeVar
from uuid import UUID

from flask import g, request

from derkenar.errors.common import UnauthorizedError
from derkenar.models.user import User
from derkenar.services.sessions import authenticate_session, parse_session_id

ViewT = TypeVar("ViewT", bound=Callable[..., object])


def allow_anonymous(view: ViewT) -> ViewT:
    vars(view)["is_public"] = True
    return view


def is_public_view(view: Callable[..., object]) -> bool:
    return getattr(view, "is_public", False)


def authenticate_request(*, is_write: bool) -> None:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError
    g.session_id = parse_session_id(authorization.token)
    g.actor = authenticate_session(g.session_id, is_write=is_write)


def get_actor() -> User:
    actor: User = g.actor
    return actor


def get_session_id() -> UUID:
    session_id: UUID = g.session_id
    return session_id


def get_client_address() -> str:
    """The client's key in rate limits. One IPv6 client can use every address of a /64 network."""
    address = request.remote_addr or "unknown"
    try:
        ipv6_address = IPv6Address(address)
    except AddressValueError:
        return address
    return str(ipv6_address.ipv4_mapped or IPv6Network((ipv6_address, 64), strict=False))
