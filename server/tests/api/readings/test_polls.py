from datetime import timedelta
from functools import partial

import pytest

from derkenar.models.poll import Poll, PollVote
from derkenar.services.polls.options import MAX_NOMINATIONS_PER_MEMBER
from derkenar.utils.clock import get_current_time
from tests.factories.books import create_book
from tests.factories.readings import build_poll_body, create_poll, list_option_ids, set_page
from tests.support.chat import ChatClient
from tests.support.clients import create_client, get_error, run_concurrently
from tests.support.database import count_rows
from tests.support.notifications import list_notification_kinds, list_notifications
from tests.support.readings import get_chat_poll, list_vote_counts, send_votes


@pytest.fixture
def poll(owner, club):
    return create_poll(owner, club, allowsNominations=True)


def nominate_book(client, poll, book):
    return client.post(f"/polls/{poll.id}/options", json={"bookId": book.id})


def build_date_options(*day_offsets):
    return [{"startsAt": get_current_time() + timedelta(days)} for days in day_offsets]


def test_poll_arrives_as_a_chat_message(owner, member, club):
    chat = ChatClient(member, club)

    create_poll(owner, club)

    [message] = chat.socket.get_payloads("message:new")
    titles = [option["book"]["title"] for option in message["poll"]["options"]]
    assert (message["kind"], titles) == ("poll", ["Deniz Feneri", "Aylak Adam"])


def test_poll_notification_links_to_its_message(owner, member, club):
    create_poll(owner, club)

    [notification] = list_notifications(member)
    assert notification["link"] == f"clubs/{club.id}?tab=chat&messageSequence=1"


def test_club_names_its_open_poll(poll, club, owner_client):
    response = owner_client.get(f"/clubs/{club.id}")

    assert response.json["openPoll"] == {"kind": "book", "messageSequence": 1}


def test_club_hides_its_open_poll_from_a_non_member(poll, club, user):
    assert create_client(user).get(f"/clubs/{club.id}").json["openPoll"] is None


def test_club_omits_a_closed_poll(poll, club, owner_client, time_machine):
    time_machine.move_to(poll.closes_at + timedelta(seconds=1))

    assert owner_client.get(f"/clubs/{club.id}").json["openPoll"] is None


def test_poll_broadcast_omits_the_admins_page(owner, member, club, book):
    set_page(owner, book, 123)
    chat = ChatClient(member, club)

    create_poll(owner, club, options=[{"bookId": book.id}], allowsNominations=True)

    [message] = chat.socket.get_payloads("message:new")
    assert message["poll"]["options"][0]["book"]["shelfEntry"] is None


def test_retry_opens_one_poll(owner_client, member, club):
    body = build_poll_body()

    for _ in range(2):
        owner_client.post(f"/clubs/{club.id}/polls", json=body, headers={"Idempotency-Key": "key"})

    assert (count_rows(Poll), list_notification_kinds(member)) == (1, ["poll_opened"])


@pytest.mark.parametrize(
    "fields",
    [
        {"options": []},
        {"options": [{}, {}]},
        {"kind": "date"},
        {"kind": "date", "options": [{"startsAt": "2100-01-01T00:00Z"}] * 2},
        {"kind": "date", "options": [{"startsAt": "2001-01-01T00:00Z"}], "allowsNominations": True},
        {"closesAt": "2001-01-01T00:00Z"},
        {"closesAt": "2100-01-01T00:00Z"},
    ],
)
def test_invalid_poll_is_not_stored(owner_client, club, fields):
    response = owner_client.post(f"/clubs/{club.id}/polls", json=build_poll_body(**fields))

    assert (response.status_code, count_rows(Poll)) == (422, 0)


def test_new_vote_replaces_the_previous_one(client, poll):
    send_votes(client, poll, 0)

    assert list_vote_counts(send_votes(client, poll, 1).json) == [0, 1]


def test_empty_list_withdraws_the_vote(client, poll):
    send_votes(client, poll, 0)

    assert list_vote_counts(send_votes(client, poll).json) == [0, 0]


def test_book_poll_refuses_two_votes(client, poll):
    assert send_votes(client, poll, 0, 1).status_code == 422


def test_concurrent_votes_of_one_member_leave_one(client, poll):
    bodies = [{"optionIds": [option_id]} for option_id in list_option_ids(poll)] * 3

    run_concurrently([partial(client.put, f"/polls/{poll.id}/votes", json=body) for body in bodies])

    assert count_rows(PollVote) == 1


def test_date_poll_takes_several_votes(client, owner, club):
    poll = create_poll(owner, club, kind="date", options=build_date_options(3, 4, 5))

    result = send_votes(client, poll, 0, 2).json

    assert (list_vote_counts(result), result["voterCount"]) == ([1, 0, 1], 1)


def test_option_of_another_poll_is_refused(client, owner, club, poll):
    body = {"optionIds": list_option_ids(create_poll(owner, club))[:1]}

    assert client.put(f"/polls/{poll.id}/votes", json=body).status_code == 422


def test_vote_makes_open_chats_reload_the_poll(client, owner, club, poll):
    chat = ChatClient(owner, club)

    send_votes(client, poll, 0)

    assert len(chat.socket.get_payloads("message:changed")) == 1


def test_other_members_see_only_the_count_of_a_vote(client, owner, club, poll):
    send_votes(client, poll, 0)

    option = get_chat_poll(owner, club)["options"][0]

    assert (option["voteCount"], option["hasOwnVote"]) == (1, False)


def test_repeated_nomination_adds_one_option(client, poll, book):
    nominate_book(client, poll, book)

    options = nominate_book(client, poll, book).json["options"]

    assert [option["isOwnNomination"] for option in options] == [False, False, True]


def test_nomination_requires_the_polls_permission(client, owner, club, book):
    assert nominate_book(client, create_poll(owner, club), book).status_code == 403


def test_nominations_per_member_are_limited(client, poll, book):
    for index in range(MAX_NOMINATIONS_PER_MEMBER):
        nominate_book(client, poll, create_book(title=f"Book {index}"))

    assert get_error(nominate_book(client, poll, book)) == (409, "nomination_limit_reached")


def test_nominator_withdraws_an_option(client, poll, book):
    option = nominate_book(client, poll, book).json["options"][2]

    assert len(client.delete(f"/polls/{poll.id}/options/{option['id']}").json["options"]) == 2


def test_nomination_with_votes_cannot_be_withdrawn(client, owner_client, poll, book):
    option = nominate_book(client, poll, book).json["options"][2]
    send_votes(owner_client, poll, 2)

    response = client.delete(f"/polls/{poll.id}/options/{option['id']}")

    assert get_error(response) == (409, "nomination_has_votes")


def test_deleting_the_message_deletes_the_poll(client, owner, club, poll):
    send_votes(client, poll, 0)
    chat = ChatClient(owner, club)

    chat.delete_message(chat.join_channel()["items"][0])

    assert (count_rows(Poll), count_rows(PollVote)) == (0, 0)
