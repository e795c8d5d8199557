from datetime import timedelta

from derkenar.database import commit_transaction, update_row
from derkenar.models.user import UserStatus
from derkenar.services.video.calls import end_club_calls, end_user_calls
from derkenar.tasks.video import expire_call_state
from derkenar.utils.clock import get_current_time
from tests.factories.clubs import add_member, create_club
from tests.support.clients import create_client
from tests.support.video import join_call, redeem_ticket, request_ticket


def run_expiry():
    expire_call_state.run()
    commit_transaction()


def test_ending_a_users_calls_kicks_their_feed(janus, club, event):
    member = add_member(club)
    feed_id = join_call(member, event).get_participants()[str(member.id)]["feedId"]

    end_user_calls(member.id)
    commit_transaction()

    assert [request["id"] for request in janus.get_requests("kick")] == [feed_id]


def test_ending_a_users_calls_in_one_club_spares_other_clubs(owner, event):
    socket = join_call(owner, event)

    end_user_calls(owner.id, create_club().id)
    commit_transaction()

    assert socket.get_error_code("call:heartbeat") is None


def test_ending_a_clubs_calls_destroys_the_room(janus, owner, club, event):
    join_call(owner, event)

    end_club_calls(club.id)
    commit_transaction()

    assert len(janus.get_requests("destroy")) == 1


def test_suspension_applies_to_an_open_socket(owner, event):
    socket = join_call(owner, event)

    update_row(owner, {"status": UserStatus.SUSPENDED})
    commit_transaction()

    error = socket.call("call:heartbeat")["error"]
    assert (error["code"], error["suspendedUntil"]) == ("account_suspended", None)


def test_sign_out_applies_to_an_open_socket(owner, event):
    client = create_client(owner)
    socket = redeem_ticket(client.post(f"/events/{event.id}/video-tickets").json["ticket"])

    client.post("/auth/logout")

    assert socket.get_error_code("call:join") == "unauthorized"


def test_participant_without_heartbeats_is_disconnected(time_machine, owner, club, event):
    socket = join_call(owner, event)
    join_call(add_member(club), event)
    time_machine.move_to(get_current_time() + timedelta(seconds=91))
    socket.call("call:heartbeat")

    run_expiry()

    assert list(socket.get_participants()) == [str(owner.id)]


def test_empty_club_call_ends_after_five_minutes(time_machine, owner, club):
    client = create_client(owner)
    client.put(f"/clubs/{club.id}/call")
    time_machine.move_to(get_current_time() + timedelta(minutes=6))

    run_expiry()

    assert client.get(f"/clubs/{club.id}/call").json["isActive"] is False


def test_club_call_with_a_participant_stays_active(time_machine, owner, club):
    client = create_client(owner)
    client.put(f"/clubs/{club.id}/call")
    socket = redeem_ticket(client.post(f"/clubs/{club.id}/video-tickets").json["ticket"])
    socket.call("call:join")
    time_machine.move_to(get_current_time() + timedelta(minutes=6))
    socket.call("call:heartbeat")

    run_expiry()

    assert client.get(f"/clubs/{club.id}/call").json["participantCount"] == 1


def test_empty_event_call_stays_open_until_the_end_time(time_machine, owner, club, event):
    join_call(owner, event).close()
    time_machine.move_to(get_current_time() + timedelta(minutes=30))

    run_expiry()

    assert request_ticket(add_member(club), event).status_code == 201
