import pytest

from tests.factories.clubs import add_member, add_request
from tests.support.clients import create_client, get_error
from tests.support.database import reload_row


@pytest.fixture
def invitation_path(approval_club):
    return f"/clubs/{approval_club.id}/invitation"


@pytest.fixture
def code(owner_client, invitation_path):
    return owner_client.put(invitation_path).json["code"]


def accept_invitation(client, code):
    return client.put(f"/invitations/{code}/acceptance")


def test_invitation_admits_without_approval(client, code):
    assert accept_invitation(client, code).json["state"] == "active"


def test_invitation_replaces_a_pending_request(client, user, approval_club, code):
    add_request(approval_club, user)

    assert accept_invitation(client, code).json["state"] == "active"


def test_repeated_acceptance_counts_once(client, approval_club, code):
    accept_invitation(client, code)
    accept_invitation(client, code)

    assert reload_row(approval_club).member_count == 2


def test_code_ignores_case_and_hyphens(client, approval_club, code):
    typed_code = f"{code[:4]}-{code[4:]}".lower()

    assert client.get(f"/invitations/{typed_code}").json["id"] == str(approval_club.id)


def test_repeated_creation_keeps_the_link(owner_client, invitation_path, code):
    assert owner_client.put(invitation_path).json["url"].endswith(f"/links/invitations/{code}")


def test_revoked_code_stays_invalid_after_a_new_one_is_created(
    client, owner_client, invitation_path, code
):
    owner_client.delete(invitation_path)
    owner_client.put(invitation_path)

    assert get_error(accept_invitation(client, code)) == (404, "invitation_not_found")


def test_code_of_a_deleted_club_is_invalid(client, owner_client, approval_club, code):
    owner_client.delete(f"/clubs/{approval_club.id}")

    assert accept_invitation(client, code).status_code == 404


def test_invitation_does_not_admit_a_removed_member(
    client, user, owner_client, approval_club, code
):
    add_member(approval_club, user)
    owner_client.delete(f"/clubs/{approval_club.id}/members/{user.id}")

    assert get_error(accept_invitation(client, code)) == (403, "removed_from_club")


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_member_has_no_access_to_the_invitation(approval_club, invitation_path, method):
    client = create_client(add_member(approval_club))

    assert client.open(invitation_path, method=method).status_code == 403


def test_twenty_guesses_block_even_the_valid_code(client, code):
    for _ in range(20):
        client.get("/invitations/AAAAAAAA")

    assert get_error(accept_invitation(client, code)) == (429, "rate_limited")


def test_page_links_to_the_app_without_a_session(approval_club, code):
    page = create_client().get(f"/links/invitations/{code}").text

    assert approval_club.name in page
    assert f'href="derkenar://invitations/{code}"' in page


@pytest.mark.parametrize(
    ("language", "expected"), [("en-GB", "Open in Derkenar"), ("de", "Derkenar’da aç")]
)
def test_page_follows_the_language_of_the_browser(code, language, expected):
    response = create_client().get(
        f"/links/invitations/{code}", headers={"Accept-Language": language}
    )

    assert expected in response.text


def test_page_escapes_the_club_name(owner_client, approval_club, code):
    owner_client.patch(f"/clubs/{approval_club.id}", json={"name": "<b>Club</b>"})

    assert "<h1>&lt;b&gt;Club" in create_client().get(f"/links/invitations/{code}").text


def test_page_of_an_unknown_code_is_a_404_page():
    response = create_client().get("/links/invitations/AAAAAAAA")

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_page_limits_guesses_by_address(code):
    client = create_client()
    for _ in range(120):
        client.get("/links/invitations/AAAAAAAA")

    assert client.get(f"/links/invitations/{code}").status_code == 429
