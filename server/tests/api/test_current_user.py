from datetime import timedelta

import pytest

from derkenar.utils.clock import get_current_time
from tests.factories.media import create_media
from tests.factories.users import create_suspended_user, create_user
from tests.support.clients import create_client, get_error
from tests.support.database import record_statements


def test_get_current_user_runs_one_statement():
    client = create_client(create_user())

    with record_statements() as statements:
        client.get("/me")

    assert len(statements) == 1


def test_update_leaves_omitted_fields_unchanged():
    client = create_client(create_user(city="Ankara"))

    client.patch("/me", json={"bio": "Geceleri okur."})

    user = client.get("/me").json
    assert (user["bio"], user["city"]) == ("Geceleri okur.", "Ankara")


@pytest.mark.parametrize(("field", "expected"), [("city", None), ("bio", "")])
def test_null_clears_an_optional_field(field, expected):
    client = create_client(create_user(city="Ankara", bio="Geceleri okur."))

    assert client.patch("/me", json={field: None}).json[field] == expected


def test_display_name_cannot_be_cleared():
    response = create_client(create_user()).patch("/me", json={"displayName": None})

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(("length", "expected_status"), [(300, 200), (301, 422)])
def test_bio_length_counts_code_points(length, expected_status):
    response = create_client(create_user()).patch("/me", json={"bio": "📚" * length})

    assert response.status_code == expected_status


def test_another_users_media_cannot_become_the_avatar():
    media = create_media(create_user())

    response = create_client(create_user()).patch("/me", json={"avatarKey": media.key})

    assert get_error(response) == (422, "media_not_found")


def test_accepting_the_rules_again_keeps_the_first_time():
    client = create_client(create_user(rules_accepted_at=None))
    accepted_at = client.put("/me/rules-acceptance").json["rulesAcceptedAt"]

    response = client.put("/me/rules-acceptance")

    assert accepted_at is not None
    assert response.json["rulesAcceptedAt"] == accepted_at


def test_permanently_suspended_user_cannot_edit_the_profile():
    response = create_client(create_suspended_user()).patch("/me", json={"bio": "New"})

    assert get_error(response) == (403, "account_suspended")
    assert response.json["suspendedUntil"] is None


def test_suspended_user_can_change_the_locale():
    response = create_client(create_suspended_user()).patch("/me", json={"locale": "en"})

    assert response.json["locale"] == "en"


def test_expired_suspension_reads_as_active():
    user = create_suspended_user(get_current_time() - timedelta(seconds=1))

    assert create_client(user).get("/me").json["status"] == "active"
