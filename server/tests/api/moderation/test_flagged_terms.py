import pytest

from derkenar.models.club import ClubVisibility, MembershipRole
from derkenar.models.report import Report
from derkenar.services.moderation import terms
from tests.factories.chat import create_conversation
from tests.factories.clubs import add_member, create_club
from tests.factories.events import create_event, publish_event
from tests.factories.posts import create_comment, publish_post
from tests.factories.users import create_user
from tests.support.chat import ChatClient
from tests.support.clients import create_client, get_error
from tests.support.database import count_rows

FLAGGED_TEXT = "Tam bir şerefsiz"
CLUB_FIELD_NAMES = ["name", "description", "rules"]


def list_terms(moderator):
    return moderator.http.get("/flagged-terms").json["terms"]


def list_queued_targets(moderator):
    return [(group["targetType"], group["targetId"]) for group in moderator.list_groups()]


def list_queued_content(moderator):
    return [(group["targetType"], group["snapshot"]["text"]) for group in moderator.list_groups()]


@pytest.mark.parametrize(
    ("text", "expected_terms"),
    [
        ("SİKTİR git", "siktir"),
        ("Ne ŞEREFSİZ, ne piç!", "piç, şerefsiz"),
        ("geri\n zekalı", "geri zekalı"),
        ("pic\u0327", "piç"),
    ],
)
def test_flagged_post_is_published_and_queued(moderator, author, text, expected_terms):
    response = publish_post(create_client(author), text=text)

    [report] = moderator.list_reports()
    assert response.json["state"] == "visible"
    assert (report["reason"], report["note"]) == ("flagged_term", expected_terms)


@pytest.mark.parametrize("text", ["sık", "şık", "sıkıcı", "SIK SIK", "klasik", "eksiktir", "pic"])
def test_innocent_word_is_not_queued(moderator, author, text):
    publish_post(create_client(author), text=text)

    assert moderator.list_groups() == []


def test_post_edit_is_queued(moderator, author, post):
    create_client(author).patch(f"/posts/{post.id}", json={"text": FLAGGED_TEXT})

    assert list_queued_content(moderator) == [("post", FLAGGED_TEXT)]


def test_comment_is_queued(moderator, author, post):
    create_client(author).post(f"/posts/{post.id}/comments", json={"text": FLAGGED_TEXT})

    assert list_queued_content(moderator) == [("comment", FLAGGED_TEXT)]


def test_comment_edit_is_queued(moderator, author, post):
    comment = create_comment(post, author)

    create_client(author).patch(f"/comments/{comment.id}", json={"text": FLAGGED_TEXT})

    assert list_queued_content(moderator) == [("comment", FLAGGED_TEXT)]


def test_message_is_queued_without_earlier_messages(moderator, author):
    chat = ChatClient(author, create_conversation(author, create_user()))
    chat.send_message("Private")

    chat.send_message(FLAGGED_TEXT)

    assert list_queued_content(moderator) == [("message", FLAGGED_TEXT)]
    assert moderator.list_reports()[0]["context"] == []


@pytest.mark.parametrize("field_name", ["displayName", "bio"])
def test_profile_edit_is_saved_and_queued(moderator, author, field_name):
    response = create_client(author).patch("/me", json={field_name: FLAGGED_TEXT})

    assert response.json[field_name] == FLAGGED_TEXT
    assert list_queued_targets(moderator) == [("user", str(author.id))]


@pytest.mark.parametrize(
    "names",
    [
        {"displayName": FLAGGED_TEXT, "handle": "new_user"},
        {"displayName": "Elif", "handle": "geber_elif"},
    ],
)
def test_name_or_handle_of_a_new_account_is_queued(moderator, names):
    credentials = {"email": "new@example.com", "password": "kitap-kurdu"}

    response = create_client().post("/auth/signup", json=credentials | names)

    assert list_queued_targets(moderator) == [("user", response.json["user"]["id"])]


def test_unchanged_bio_is_not_queued_again(moderator):
    client = create_client(create_user(bio=FLAGGED_TEXT))

    response = client.patch("/me", json={"displayName": "Elif", "bio": FLAGGED_TEXT})

    assert (response.status_code, moderator.list_groups()) == (200, [])


@pytest.mark.parametrize("field_name", CLUB_FIELD_NAMES)
def test_new_club_is_saved_and_queued(moderator, client, field_name):
    response = client.post("/clubs", json={"name": "Şiir Saati", field_name: FLAGGED_TEXT})

    assert response.json[field_name] == FLAGGED_TEXT
    assert list_queued_targets(moderator) == [("club", response.json["id"])]


@pytest.mark.parametrize("field_name", CLUB_FIELD_NAMES)
def test_club_edit_is_queued(moderator, user, client, field_name):
    club = create_club(user)

    client.patch(f"/clubs/{club.id}", json={field_name: FLAGGED_TEXT})

    assert list_queued_targets(moderator) == [("club", str(club.id))]


def test_unchanged_club_name_is_not_queued_again(moderator, user, client):
    club = create_club(user, name=FLAGGED_TEXT)

    response = client.patch(f"/clubs/{club.id}", json={"name": FLAGGED_TEXT, "rules": "Nazik ol"})

    assert (response.status_code, moderator.list_groups()) == (200, [])


@pytest.mark.parametrize("field_name", ["title", "location", "description"])
def test_new_event_is_saved_and_queued(moderator, user, client, field_name):
    fields = {"kind": "workshop", field_name: FLAGGED_TEXT}

    response = publish_event(client, create_club(user), **fields)

    assert response.json[field_name] == FLAGGED_TEXT
    assert list_queued_targets(moderator) == [("event", response.json["id"])]


def test_event_edit_is_queued_under_the_admin_who_made_it(moderator, user, client):
    club = create_club()
    add_member(club, user, MembershipRole.ADMIN)

    client.patch(f"/events/{create_event(club).id}", json={"title": FLAGGED_TEXT})

    [group] = moderator.list_groups()
    assert group["authorRecord"]["userId"] == str(user.id)


def test_unchanged_event_title_is_not_queued_again(moderator, user, client):
    event = create_event(create_club(user), title=FLAGGED_TEXT)

    response = client.patch(f"/events/{event.id}", json={"title": FLAGGED_TEXT, "capacity": 9})

    assert (response.status_code, moderator.list_groups()) == (200, [])


def test_join_note_is_queued(moderator, client):
    club = create_club(visibility=ClubVisibility.APPROVAL)

    client.put(f"/clubs/{club.id}/membership", json={"note": FLAGGED_TEXT})

    assert list_queued_content(moderator) == [("join_note", FLAGGED_TEXT)]


def test_retried_post_is_queued_once(author):
    for _ in range(2):
        publish_post(create_client(author), "same-key", text=FLAGGED_TEXT)

    assert count_rows(Report) == 1


def test_added_term_matches_with_turkish_casing(moderator, author):
    moderator.http.post("/moderation/terms", json={"term": "AKILSIZ  İnsan"})

    publish_post(create_client(author), text="Akılsız insan!")

    assert moderator.list_reports()[0]["note"] == "akılsız insan"


def test_deleted_starter_term_no_longer_matches(moderator, author):
    moderator.http.delete("/moderation/terms", query_string={"term": "şerefsiz"})

    publish_post(create_client(author), text=FLAGGED_TEXT)

    assert "şerefsiz" not in list_terms(moderator)
    assert moderator.list_groups() == []


def test_repeated_term_is_added_and_audited_once(moderator):
    for _ in range(2):
        moderator.http.post("/moderation/terms", json={"term": "aptal"})

    assert list_terms(moderator).count("aptal") == 1
    assert moderator.list_audit_actions() == ["term_added"]


def test_term_without_letters_returns_422(moderator):
    response = moderator.http.post("/moderation/terms", json={"term": "?!"})

    assert get_error(response) == (422, "invalid_input")


def test_full_list_returns_409(moderator, monkeypatch):
    monkeypatch.setattr(terms, "MAX_TERM_COUNT", len(list_terms(moderator)))

    response = moderator.http.post("/moderation/terms", json={"term": "aptal"})

    assert get_error(response) == (409, "term_list_full")
