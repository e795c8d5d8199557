import pytest

from tests.factories.moderation import create_sanction
from tests.factories.posts import create_post
from tests.support.clients import create_client, get_error
from tests.support.notifications import list_notification_kinds


@pytest.fixture
def suspension(author):
    return create_sanction(author, "suspend_permanently")


def send_appeal(user, sanction, text="A mistake"):
    return create_client(user).put(f"/me/sanctions/{sanction.id}/appeal", json={"text": text})


def get_appeal_state(user):
    [sanction] = create_client(user).get_all_items("/me/sanctions")
    return sanction["appealState"]


def test_appeal_reaches_the_moderators(moderator, author, suspension):
    send_appeal(author, suspension)

    appeals = moderator.http.get_all_items("/moderation/appeals")

    assert [appeal["appealText"] for appeal in appeals] == ["A mistake"]


def test_retried_appeal_succeeds(author, suspension):
    send_appeal(author, suspension)

    assert send_appeal(author, suspension).status_code == 204


def test_second_appeal_returns_409(moderator, author, suspension):
    send_appeal(author, suspension)
    moderator.reject_appeal(suspension)

    assert get_error(send_appeal(author, suspension)) == (409, "appeal_unavailable")


def test_rejection_is_shown_to_the_user(moderator, author, suspension):
    send_appeal(author, suspension)

    moderator.reject_appeal(suspension)

    assert get_appeal_state(author) == "rejected"
    assert list_notification_kinds(author)[0] == "appeal_rejected"


def test_reversal_accepts_the_appeal(moderator, author, suspension):
    send_appeal(author, suspension)

    moderator.reverse_sanction(suspension)

    assert get_appeal_state(author) == "accepted"
    assert moderator.http.get_all_items("/moderation/appeals") == []


def test_rejection_after_a_reversal_returns_409(moderator, author, suspension):
    send_appeal(author, suspension)
    moderator.reverse_sanction(suspension)

    assert get_error(moderator.reject_appeal(suspension)) == (409, "already_decided")


def test_moderator_cannot_reverse_their_own_sanction(moderator):
    removal = create_sanction(create_post(moderator.user))

    assert get_error(moderator.reverse_sanction(removal)) == (404, "not_found")
