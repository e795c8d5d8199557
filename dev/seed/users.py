"""Creates the test logins of users.json, which the screenshot scripts read too."""

import json
from pathlib import Path
from typing import TypedDict

from derkenar.models.city import City
from derkenar.schemas.auth import SignUpRequest, UpdateCurrentUserRequest
from derkenar.services.auth import create_user
from derkenar.services.follows import follow_user
from derkenar.services.users import accept_rules, promote_to_moderator, update_user
from derkenar.utils.clock import get_current_time

from .clock import rewind_clock
from .lookups import get_user


class SampleUser(TypedDict):
    handle: str
    displayName: str
    city: str
    bio: str
    follows: list[str]


def seed_users() -> None:
    data = json.loads(Path(__file__).with_name("users.json").read_text(encoding="utf-8"))
    for index, sample in enumerate(data["users"]):
        with rewind_clock(days=730 - 10 * index):
            create_sample_user(sample, data["password"])
    for index, sample in enumerate(data["users"]):
        with rewind_clock(days=62 - 5 * index):
            create_follows(sample)
    promote_to_moderator(data["moderatorHandle"])


def create_sample_user(sample: SampleUser, password: str) -> None:
    request = SignUpRequest(
        email=f"{sample['handle']}@example.com",
        password=password,
        display_name=sample["displayName"],
        handle=sample["handle"],
        city=City(sample["city"]),
    )
    user = create_user(request)
    user.email_verified_at = get_current_time()
    accept_rules(user)
    update_user(user, UpdateCurrentUserRequest(bio=sample["bio"]))


def create_follows(sample: SampleUser) -> None:
    follower = get_user(sample["handle"])
    for handle in sample["follows"]:
        follow_user(follower, get_user(handle).id)
