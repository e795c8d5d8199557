from datetime import timedelta

import pytest

from tests.factories.clubs import add_member
from tests.factories.users import create_block
from tests.support.clients import get_error
from tests.support.video import connect_to_room, join_call, request_ticket


def test_participants_receive_the_roster_when_someone_joins(owner, club, event):
    socket, member = join_call(owner, event), add_member(club)

    join_call(member, event)

    assert list(socket.get_participants()) == [str(owner.id), str(member.id)]


def test_closed_socket_leaves_the_roster(owner, club, event):
    socket = join_call(owner, event)

    join_call(add_member(club), event).close()

    assert list(socket.get_participants()) == [str(owner.id)]


def test_closed_socket_closes_its_janus_session(janus, owner, event):
    join_call(owner, event).close()

    assert janus.count_open_connections() == 0


def test_raised_hand_reaches_other_participants(owner, club, event):
    socket, member = join_call(owner, event), add_member(club)

    join_call(member, event).call("participant:update", isHandRaised=True)

    assert socket.get_participants()[str(member.id)]["handRaisedAt"] is not None


@pytest.mark.parametrize("is_rejoin", [True, False])
def test_raised_hand_survives_only_an_automatic_rejoin(owner, event, is_rejoin):
    join_call(owner, event).call("participant:update", isHandRaised=True)
    socket = connect_to_room(owner, event)

    socket.call("call:join", isRejoin=is_rejoin)

    assert bool(socket.get_participants()[str(owner.id)]["handRaisedAt"]) == is_rejoin


def test_call_refuses_the_41st_participant(club, event):
    for _ in range(40):
        join_call(add_member(club), event)

    assert connect_to_room(add_member(club), event).get_error_code("call:join") == "call_full"


def test_second_device_replaces_the_first(owner, event):
    first_socket = join_call(owner, event)

    join_call(owner, event)

    assert first_socket.get_error_code("call:heartbeat") == "call_joined_elsewhere"


def test_late_close_of_a_replaced_socket_keeps_the_participant(owner, event):
    first_socket, second_socket = join_call(owner, event), join_call(owner, event)

    first_socket.close()

    assert second_socket.get_error_code("call:heartbeat") is None


def test_end_time_does_not_cut_a_call(time_machine, owner, event):
    socket = join_call(owner, event)

    time_machine.move_to(event.ends_at + timedelta(minutes=30))

    assert socket.get_error_code("call:heartbeat") is None


def test_end_time_stops_a_join_from_the_preview(time_machine, owner, event):
    socket = connect_to_room(owner, event)

    time_machine.move_to(event.ends_at + timedelta(seconds=1))

    assert socket.get_error_code("call:join") == "video_closed"


def test_dropped_participant_rejoins_after_the_end_time(time_machine, owner, event):
    socket = join_call(owner, event)
    time_machine.move_to(event.ends_at + timedelta(minutes=30))

    socket.close()

    assert connect_to_room(owner, event).get_error_code("call:join", isRejoin=True) is None


def test_rejoin_after_the_end_time_expires_after_five_minutes(time_machine, owner, event):
    socket = join_call(owner, event)
    time_machine.move_to(event.ends_at)
    socket.close()

    time_machine.shift(timedelta(minutes=6))

    assert get_error(request_ticket(owner, event)) == (403, "video_closed")


@pytest.fixture
def blocker(owner, club, event):
    """A member who has blocked the owner, who is in the call."""
    member = add_member(club)
    create_block(member, owner)
    join_call(owner, event)
    return member


def test_preview_names_a_blocked_participant(blocker, owner, event):
    lobby = connect_to_room(blocker, event).call("call:preview")["data"]

    assert lobby["blockedUserNames"] == [owner.display_name]


@pytest.mark.parametrize(
    ("is_accepted", "expected_code"), [(False, "blocked_user_in_call"), (True, None)]
)
def test_joining_a_blocked_user_needs_confirmation(blocker, event, is_accepted, expected_code):
    socket = connect_to_room(blocker, event)

    assert socket.get_error_code("call:join", acceptsBlockedUsers=is_accepted) == expected_code


def test_refused_join_leaves_no_janus_session(janus, blocker, event):
    connect_to_room(blocker, event).call("call:join")

    assert janus.count_open_connections() == 1


def test_blocked_user_is_not_told_about_the_block(owner, club, event):
    member = add_member(club)
    create_block(owner, member)
    join_call(owner, event)

    assert connect_to_room(member, event).call("call:join")["data"]["blockedUserIds"] == []


def test_media_requires_joining_first(owner, event):
    socket = connect_to_room(owner, event)

    code = socket.get_error_code("media:subscribe", videoFeedIds=[], quality="low")

    assert code == "call_not_joined"


def test_refusal_by_janus_reports_unavailable(janus, owner, event):
    janus.error_codes["create"] = 433

    assert connect_to_room(owner, event).get_error_code("call:join") == "video_unavailable"
