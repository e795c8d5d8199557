import pytest

from derkenar.services.polls.results import publish_due_results
from tests.factories.books import create_book
from tests.factories.readings import create_poll, list_option_ids
from tests.factories.users import create_moderator
from tests.support.account import delete_account
from tests.support.clients import create_client, get_error
from tests.support.notifications import list_notification_kinds
from tests.support.readings import get_chat_poll, list_vote_counts, send_votes


@pytest.fixture
def books():
    return [create_book(title=f"Book {index}") for index in range(3)]


@pytest.fixture
def poll(owner, club, books):
    return create_poll(owner, club, options=[{"bookId": book.id} for book in books])


@pytest.fixture
def tied_poll(client, owner_client, poll):
    send_votes(client, poll, 0)
    send_votes(owner_client, poll, 1)
    return poll


def close_poll(client, poll):
    return client.put(f"/polls/{poll.id}/closure").json


def break_tie(client, poll, index):
    return client.put(f"/polls/{poll.id}/winner", json={"optionId": list_option_ids(poll)[index]})


def test_vote_is_refused_from_the_closing_time(client, poll, time_machine):
    time_machine.move_to(poll.closes_at)

    assert get_error(send_votes(client, poll, 0)) == (409, "poll_closed")


def test_open_poll_has_no_winner(client, poll):
    assert send_votes(client, poll, 1).json["winnerOptionId"] is None


def test_winner_shows_before_the_task_runs(client, member, club, poll, time_machine):
    send_votes(client, poll, 1)

    time_machine.move_to(poll.closes_at)

    assert get_chat_poll(member, club)["winnerOptionId"] == list_option_ids(poll)[1]


def test_task_announces_the_result_once(client, member, poll, time_machine):
    send_votes(client, poll, 1)
    time_machine.move_to(poll.closes_at)

    publish_due_results()
    publish_due_results()

    assert list_notification_kinds(member).count("poll_closed") == 1


def test_tie_notifies_only_admins(owner, member, tied_poll, time_machine):
    time_machine.move_to(tied_poll.closes_at)

    publish_due_results()

    assert list_notification_kinds(owner) == ["poll_tied"]
    assert list_notification_kinds(member) == ["poll_opened"]


def test_tie_lists_the_leading_options(owner_client, tied_poll):
    result = close_poll(owner_client, tied_poll)

    assert (result["winnerOptionId"], result["tiedOptionIds"]) == (
        None,
        list_option_ids(tied_poll)[:2],
    )


def test_admin_breaks_a_tie(owner_client, tied_poll):
    close_poll(owner_client, tied_poll)

    result = break_tie(owner_client, tied_poll, 0).json

    assert (result["winnerOptionId"], result["tiedOptionIds"]) == (
        list_option_ids(tied_poll)[0],
        [],
    )


def test_trailing_option_cannot_win_a_tie(owner_client, tied_poll):
    close_poll(owner_client, tied_poll)

    assert get_error(break_tie(owner_client, tied_poll, 2)) == (409, "poll_not_tied")


def test_tie_is_broken_once(owner_client, tied_poll):
    close_poll(owner_client, tied_poll)
    break_tie(owner_client, tied_poll, 0)

    assert get_error(break_tie(owner_client, tied_poll, 1)) == (409, "poll_not_tied")


def test_open_poll_has_no_tie_to_break(owner_client, tied_poll):
    assert get_error(break_tie(owner_client, tied_poll, 0)) == (409, "poll_not_tied")


def test_winner_stays_when_a_voter_deletes_their_account(
    client, member, owner, owner_client, club, poll
):
    send_votes(client, poll, 2)
    close_poll(owner_client, poll)

    delete_account(member)

    assert get_chat_poll(owner, club)["winnerOptionId"] == list_option_ids(poll)[2]


def test_poll_shows_that_its_winner_was_started(owner, owner_client, club, books, poll):
    send_votes(owner_client, poll, 0)
    closed_poll = close_poll(owner_client, poll)

    owner_client.post(f"/clubs/{club.id}/readings", json={"bookId": books[0].id})

    assert not closed_poll["isReadingStarted"]
    assert get_chat_poll(owner, club)["isReadingStarted"]


@pytest.mark.usefixtures("tied_poll")
def test_book_merge_combines_two_options(owner, club, books):
    create_client(create_moderator()).put(
        f"/moderation/books/{books[0].id}/merge", json={"targetBookId": books[1].id}
    )

    assert list_vote_counts(get_chat_poll(owner, club)) == [2, 0]
