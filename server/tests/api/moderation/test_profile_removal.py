import pytest

from tests.factories.moderation import create_sanction
from tests.factories.users import create_user
from tests.support.clients import create_client
from tests.support.database import reload_row


def test_profile_removal_clears_the_bio():
    user = create_user(bio="An insult")

    create_sanction(user)

    assert reload_row(user).bio == ""


@pytest.mark.parametrize(("new_bio", "expected_bio"), [("", "First"), ("Second", "Second")])
def test_reversal_restores_the_bio_unless_it_was_replaced(moderator, new_bio, expected_bio):
    user = create_user(bio="First")
    removal = create_sanction(user)
    create_client(user).patch("/me", json={"bio": new_bio})

    moderator.reverse_sanction(removal)

    assert reload_row(user).bio == expected_bio


def test_profile_removal_replaces_the_display_name_with_the_handle():
    user = create_user(handle="mertk", display_name="An insult")

    create_sanction(user)

    assert reload_row(user).display_name == "mertk"


def test_search_does_not_find_a_removed_display_name(client):
    create_sanction(create_user(display_name="An insult"))

    assert client.get_all_items("/users", q="insult") == []


def test_profile_removal_replaces_a_handle_with_a_flagged_term():
    user = create_user(handle="geber_elif")

    create_sanction(user)

    assert reload_row(user).handle.startswith("okur_")


def test_reversal_restores_the_display_name_and_the_handle(moderator):
    user = create_user(handle="geber_elif", display_name="Elif")

    moderator.reverse_sanction(create_sanction(user))

    user = reload_row(user)
    assert (user.handle, user.display_name) == ("geber_elif", "Elif")


def test_reversal_keeps_the_new_handle_when_the_old_one_is_taken(moderator):
    user = create_user(handle="geber_elif")
    removal = create_sanction(user)
    create_user(handle="geber_elif")

    response = moderator.reverse_sanction(removal)

    assert response.status_code == 204
    assert reload_row(user).handle.startswith("okur_")
