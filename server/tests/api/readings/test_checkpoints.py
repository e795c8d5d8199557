from datetime import timedelta

from derkenar.services.readings.checkpoints import MAX_CHECKPOINT_COUNT
from derkenar.utils.clock import get_turkey_time
from tests.factories.books import create_shelf_entry
from tests.factories.clubs import add_member
from tests.factories.readings import create_checkpoint, create_reading, set_page
from tests.factories.users import create_block
from tests.support.clients import connect_socket, get_error


def list_reached_counts(client, reading):
    checkpoints = client.get_all_items(f"/readings/{reading.id}/checkpoints")
    return [checkpoint["reachedCount"] for checkpoint in checkpoints]


def edit_checkpoint(client, checkpoint, **fields):
    return client.patch(
        f"/readings/{checkpoint.reading_id}/checkpoints/{checkpoint.id}", json=fields
    )


def test_count_includes_each_member_once_in_any_edition(
    owner_client, owner, member, club, book, short_edition, reading
):
    create_checkpoint(owner, reading, 200)
    set_page(owner, book, 199)
    set_page(add_member(club), short_edition, 150)
    set_page(member, book, 300)
    create_shelf_entry(member, short_edition, shelf="read")

    assert list_reached_counts(owner_client, reading) == [2]


def test_count_omits_former_members(owner_client, owner, client, member, club, book, reading):
    create_checkpoint(owner, reading, 200)
    for user in [member, add_member(club), add_member(club)]:
        set_page(user, book, 200)

    client.delete(f"/clubs/{club.id}/membership")

    assert list_reached_counts(owner_client, reading) == [2]


def test_club_of_two_receives_no_count(owner_client, owner, member, book, reading):
    create_checkpoint(owner, reading, 200)
    set_page(member, book, 250)

    assert list_reached_counts(owner_client, reading) == [None]


def test_block_does_not_change_the_count(owner_client, owner, member, club, book, reading):
    add_member(club)
    create_checkpoint(owner, reading, 200)
    set_page(member, book, 250)

    create_block(owner, member)

    assert list_reached_counts(owner_client, reading) == [1]


def test_moving_a_checkpoint_does_not_locate_a_member(
    owner_client, owner, member, club, book, reading
):
    add_member(club)
    set_page(member, book, 207)
    checkpoint = create_checkpoint(owner, reading, 200)

    counts = []
    for page in [207, 208, 219]:
        edit_checkpoint(owner_client, checkpoint, page=page)
        counts += list_reached_counts(owner_client, reading)

    assert counts == [1, 1, 1]


def test_restarting_a_reading_does_not_locate_a_member(
    owner_client, owner, member, club, book, short_edition, reading
):
    add_member(club)
    set_page(member, book, 207)
    create_checkpoint(owner, reading, 200)
    owner_client.delete(f"/readings/{reading.id}")
    restarted_reading = create_reading(club, short_edition)

    create_checkpoint(owner, restarted_reading, 159)

    assert list_reached_counts(owner_client, restarted_reading) == [1]


def test_distant_move_counts_at_the_new_page(owner_client, owner, member, club, book, reading):
    add_member(club)
    set_page(member, book, 207)

    edit_checkpoint(owner_client, create_checkpoint(owner, reading, 200), page=260)

    assert list_reached_counts(owner_client, reading) == [0]


def test_page_between_checkpoints_changes_no_response(
    owner_client, owner, member, club, book, reading
):
    add_member(club)
    create_checkpoint(owner, reading, 200)
    set_page(member, book, 20)
    paths = [
        f"/books/{book.id}/clubs",
        f"/clubs/{club.id}/members",
        f"/clubs/{club.id}/readings",
        f"/readings/{reading.id}",
        f"/readings/{reading.id}/checkpoints",
        f"/users/{member.id}/shelf",
    ]
    expected = [(200, owner_client.get(path).json) for path in paths]

    set_page(member, book, 199)

    responses = [owner_client.get(path) for path in paths]
    assert [(response.status_code, response.json) for response in responses] == expected


def test_page_update_emits_nothing_to_the_club(client, owner, book, reading):
    create_checkpoint(owner, reading, 200)
    socket = connect_socket(owner)

    client.put(f"/shelf/{book.id}", json={"currentPage": 250})

    assert socket.get_received() == []


def test_next_checkpoint_is_the_earliest_that_has_not_passed(
    client, member, owner, short_edition, reading
):
    set_page(member, short_edition, 1)
    for page, days in [(100, -1), (400, 7), (200, 0)]:
        create_checkpoint(owner, reading, page, due_on=get_turkey_time().date() + timedelta(days))

    checkpoint = client.get(f"/readings/{reading.id}").json["nextCheckpoint"]

    assert (checkpoint["page"], checkpoint["viewerPage"]["page"]) == (200, 150)


def test_full_schedule_refuses_a_checkpoint(owner_client, owner, reading):
    for page in range(1, MAX_CHECKPOINT_COUNT + 1):
        create_checkpoint(owner, reading, page)

    response = owner_client.post(
        f"/readings/{reading.id}/checkpoints", json={"page": 99, "dueOn": "2040-03-10"}
    )

    assert get_error(response) == (409, "schedule_full")


def test_finished_reading_refuses_schedule_changes(owner_client, owner, reading):
    checkpoint = create_checkpoint(owner, reading)
    owner_client.put(f"/readings/{reading.id}/completion")

    assert get_error(edit_checkpoint(owner_client, checkpoint, page=5)) == (409, "reading_finished")


def test_null_clears_the_label(owner_client, owner, reading):
    checkpoint = create_checkpoint(owner, reading, label="Part one")

    assert edit_checkpoint(owner_client, checkpoint, label=None).json["label"] == ""
