import pytest

from derkenar.models.club import MembershipRole
from tests.factories.clubs import add_member
from tests.support.clients import get_error
from tests.support.video import connect_to_room, join_call, request_ticket

OFFER = "v=0\r\nm=audio 9\r\na=mid:0\r\nm=video 9\r\na=mid:1\r\n"


@pytest.fixture
def member(club, event):
    member = add_member(club)
    join_call(member, event).call("participant:update", isMicrophoneOn=True, isHandRaised=True)
    return member


def test_muted_participant_is_listed_with_the_microphone_off(owner, member, event):
    socket = join_call(owner, event)

    socket.call("participant:mute", userId=str(member.id), isMuted=True)

    participant = socket.get_participants()[str(member.id)]
    assert (participant["isMuted"], participant["isMicrophoneOn"]) == (True, False)


def test_mute_is_applied_again_when_the_participant_republishes(janus, owner, member, event):
    join_call(owner, event).call("participant:mute", userId=str(member.id), isMuted=True)
    socket = join_call(member, event)

    socket.call("media:publish", sdp=OFFER)

    request = janus.get_requests("moderate")[-1]
    feed_id = socket.get_participants()[str(member.id)]["feedId"]
    assert (request["id"], request["mute"]) == (feed_id, True)


def test_lifting_a_mute_lowers_the_hand(owner, member, event):
    socket = join_call(owner, event)

    socket.call("participant:mute", userId=str(member.id), isMuted=False)

    assert socket.get_participants()[str(member.id)]["handRaisedAt"] is None


def test_offer_with_a_second_audio_track_is_refused(owner, event):
    socket = join_call(owner, event)

    code = socket.get_error_code("media:publish", sdp=OFFER.replace("m=video", "m=audio"))

    assert code == "invalid_input"


def test_removed_participant_gets_no_new_ticket(owner, member, event):
    join_call(owner, event).call("participant:remove", userId=str(member.id))

    assert get_error(request_ticket(member, event)) == (403, "removed_from_call")


def test_removed_participant_cannot_join_from_an_earlier_socket(owner, member, event):
    earlier_socket = connect_to_room(member, event)

    join_call(owner, event).call("participant:remove", userId=str(member.id))

    assert earlier_socket.get_error_code("call:join") == "removed_from_call"


@pytest.mark.parametrize(
    ("name", "payload"), [("participant:mute", {"isMuted": True}), ("participant:remove", {})]
)
def test_member_cannot_moderate(club, member, event, name, payload):
    socket = join_call(add_member(club), event)

    assert socket.get_error_code(name, userId=str(member.id), **payload) == "forbidden"


def test_member_cannot_end_the_call(club, event):
    assert join_call(add_member(club), event).get_error_code("call:end") == "forbidden"


def test_admin_cannot_remove_the_owner(owner, club, event):
    join_call(owner, event)
    socket = join_call(add_member(club, role=MembershipRole.ADMIN), event)

    assert socket.get_error_code("participant:remove", userId=str(owner.id)) == "forbidden"


def test_member_cannot_enter_an_ended_call(owner, member, event):
    join_call(owner, event).call("call:end")

    assert get_error(request_ticket(member, event)) == (409, "call_ended")


def test_admin_reopens_an_ended_event_call(owner, member, event):
    join_call(owner, event).call("call:end")

    join_call(owner, event)

    assert request_ticket(member, event).status_code == 201


def test_automatic_rejoin_does_not_reopen_an_ended_call(owner, event):
    join_call(owner, event).call("call:end")

    assert connect_to_room(owner, event).get_error_code("call:join", isRejoin=True) == "call_ended"
