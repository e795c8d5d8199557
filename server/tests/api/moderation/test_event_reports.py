import pytest
from sqlalchemy import select

from derkenar.extensions import db
from derkenar.models.club import MembershipRole
from derkenar.models.event import Event
from derkenar.models.notification import Notification
from tests.factories.clubs import add_member, create_club
from tests.factories.events import publish_event
from tests.factories.moderation import create_report_group, create_sanction
from tests.support.account import delete_account
from tests.support.clients import create_client
from tests.support.database import reload_row


@pytest.fixture
def event(user, author):
    """An event that the admin `author` published in the club that `user` owns."""
    club = create_club(user)
    add_member(club, author, MembershipRole.ADMIN)
    fields = {"title": "A title", "kind": "meetup", "location": "A café"}
    response = publish_event(create_client(author), club, **fields)
    return db.session.get_one(Event, response.json["id"])


def test_sanction_reaches_the_admin_who_published_the_event(author, event):
    assert create_sanction(event).user_id == author.id


@pytest.mark.parametrize("field_name", ["title", "location", "description"])
def test_sanction_reaches_the_admin_who_rewrote_a_text(user, client, event, field_name):
    client.patch(f"/events/{event.id}", json={field_name: "An insult"})

    assert create_sanction(reload_row(event)).user_id == user.id


@pytest.mark.parametrize("changes", [{"title": "A title", "capacity": 9}, {"kind": "online"}])
def test_edit_without_new_text_keeps_the_author(author, client, event, changes):
    response = client.patch(f"/events/{event.id}", json=changes)

    assert (response.status_code, reload_row(event).author_id) == (200, author.id)


def test_event_says_whether_the_viewer_is_its_author(user, author, event):
    responses = [create_client(viewer).get(f"/events/{event.id}") for viewer in (author, user)]

    assert [response.json["isViewerAuthor"] for response in responses] == [True, False]


def test_texts_of_two_admins_form_separate_groups(user, author, client, event):
    first_group = create_report_group(event)
    client.patch(f"/events/{event.id}", json={"title": "An insult"})

    second_group = create_report_group(reload_row(event))

    assert (first_group.author_id, second_group.author_id) == (author.id, user.id)


def test_title_edit_between_reports_counts_as_a_version(moderator, author, event):
    create_report_group(event)
    create_client(author).patch(f"/events/{event.id}", json={"title": "An insult"})
    create_report_group(reload_row(event))

    [group] = moderator.list_groups()

    assert group["versionCount"] == 2


def test_reversal_restores_the_event_of_a_deleted_author(moderator, author, event):
    removal = create_sanction(event)
    delete_account(author)

    moderator.reverse_sanction(removal)

    assert reload_row(event).title == "A title"


def test_reversal_restores_the_location_in_notifications(moderator, user, event):
    moderator.reverse_sanction(create_sanction(event))

    details = db.session.scalars(select(Notification.detail).filter_by(recipient_id=user.id))
    assert details.all() == ["A café"]
