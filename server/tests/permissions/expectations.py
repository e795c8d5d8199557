"""The vocabulary of the route tables.

An expectation maps roles to the error code that they receive. Every other role must succeed.
In `first | second`, `second` is the check that the server makes earlier.
"""

from collections.abc import Callable
from dataclasses import dataclass, field

ROLES = [
    "anonymous",
    "rules_not_accepted",
    "non_member",
    "blocked",
    "suspended",
    "member",
    "club_admin",
    "moderator",
]


def refuse_all_roles(code, *, except_role=None):
    return {role: code for role in ROLES if role != except_role}


PUBLIC = {}
SIGNED_IN = {"anonymous": "unauthorized"}
NOT_SUSPENDED = SIGNED_IN | {"suspended": "account_suspended"}
SOCIAL_WRITE = NOT_SUSPENDED | {"rules_not_accepted": "rules_not_accepted"}
NOT_BLOCKED = SIGNED_IN | {"blocked": "not_found"}
MEMBERS = SIGNED_IN | {"non_member": "members_only", "moderator": "members_only"}
HIDDEN_OUTSIDE_CLUB = SIGNED_IN | {"non_member": "not_found", "moderator": "not_found"}
CLUB_ADMINS = refuse_all_roles("forbidden", except_role="club_admin") | MEMBERS
MODERATORS = refuse_all_roles("forbidden", except_role="moderator") | SIGNED_IN
OWNER_ONLY = refuse_all_roles("forbidden") | SIGNED_IN
PRIVATE = refuse_all_roles("not_found") | SIGNED_IN


@dataclass(frozen=True)
class Route:
    """Strings in `json`, `query` and `path` are format strings over a Scenario's attributes."""

    operation: str
    expected_errors: dict
    json: dict | None = None
    query: dict | None = None
    # Replaces entries of DEFAULT_PATH_PARAMETERS.
    path: dict = field(default_factory=dict)
    build_file: Callable[[], bytes] | None = None
