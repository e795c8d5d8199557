from datetime import timedelta

import pytest

from derkenar.models.video import Call
from tests.factories.clubs import add_member
from tests.support.clients import create_client
from tests.support.database import count_rows
from tests.support.video import join_call, request_ticket


def test_removal_from_the_club_ends_the_call_of_that_member(owner, club, event):
    member = add_member(club)
    join_call(member, event)
    socket = join_call(owner, event)

    create_client(owner).delete(f"/clubs/{club.id}/members/{member.id}")

    assert list(socket.get_participants()) == [str(owner.id)]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PUT", "/events/{event.id}/cancellation", None),
        ("PATCH", "/events/{event.id}", {"kind": "meetup", "location": "Moda"}),
        ("DELETE", "/clubs/{event.club_id}", None),
    ],
)
def test_call_ends_when_its_event_no_longer_has_a_room(owner, event, method, path, body):
    join_call(owner, event)

    create_client(owner).open(path.format(event=event), method=method, json=body)

    assert count_rows(Call, Call.ended_at.is_not(None)) == 1


def test_postponed_event_opens_again_after_its_call_was_ended(time_machine, owner, club, event):
    join_call(owner, event).call("call:end")
    delay = timedelta(days=7)
    changes = {"startsAt": event.starts_at + delay, "endsAt": event.ends_at + delay}

    create_client(owner).patch(f"/events/{event.id}", json=changes)

    time_machine.move_to(changes["startsAt"])
    assert request_ticket(add_member(club), event).status_code == 201
