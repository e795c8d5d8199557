from datetime import UTC, datetime, timedelta

import pytest

from derkenar.models.shelf import ShelfEntry
from tests.factories.books import create_book
from tests.factories.users import create_user
from tests.support.clients import create_client, get_error
from tests.support.database import count_rows

SERVER_TIME = datetime(2026, 5, 1, 12, tzinfo=UTC)
HOUR_SECONDS = 3600


@pytest.fixture
def client(time_machine):
    time_machine.move_to(SERVER_TIME, tick=False)
    return create_client(create_user())


@pytest.fixture
def path():
    return f"/shelf/{create_book().id}"


def build_timing(*, age_seconds=0, clock_error_seconds=0):
    sent_at = SERVER_TIME + timedelta(seconds=clock_error_seconds)
    changed_at = sent_at - timedelta(seconds=age_seconds)
    return {"changedAt": changed_at.isoformat(), "sentAt": sent_at.isoformat()}


@pytest.mark.parametrize("clock_error_seconds", [0, 5 * HOUR_SECONDS, -5 * HOUR_SECONDS])
def test_old_change_does_not_overwrite_a_newer_one(client, path, clock_error_seconds):
    client.put(path, json={"rating": 5})
    timing = build_timing(age_seconds=10, clock_error_seconds=clock_error_seconds)

    assert client.put(path, json={"rating": 2} | timing).json["rating"] == 5


def test_old_change_still_sets_its_other_fields(client, path):
    client.put(path, json={"rating": 5})

    entry = client.put(path, json={"rating": 2, "note": "Not"} | build_timing(age_seconds=10)).json

    assert (entry["rating"], entry["note"]) == (5, "Not")


def test_slow_clock_does_not_lose_a_new_change(client, path):
    client.put(path, json={"rating": 5} | build_timing(age_seconds=10))
    timing = build_timing(clock_error_seconds=-HOUR_SECONDS)

    assert client.put(path, json={"rating": 2} | timing).json["rating"] == 2


def test_future_change_time_does_not_block_later_changes(client, path):
    client.put(path, json={"rating": 5, "changedAt": "2099-01-01T00:00:00Z"})

    assert client.put(path, json={"rating": 2} | build_timing()).json["rating"] == 2


def test_request_latency_does_not_reorder_changes_of_one_device(client, path):
    # The first change is 6 seconds old on arrival, of which 5 were spent in transit.
    client.put(path, json={"rating": 5} | build_timing(age_seconds=1, clock_error_seconds=-5))

    assert client.put(path, json={"rating": 2} | build_timing(age_seconds=4)).json["rating"] == 2


def test_old_change_does_not_restore_a_removed_entry(client, path):
    client.delete(path)

    response = client.put(path, json={"shelf": "read"} | build_timing(age_seconds=10))

    assert get_error(response) == (409, "not_on_shelf")


def test_old_removal_keeps_a_newer_entry(client, path):
    client.put(path, json={"shelf": "read"})

    response = client.delete(path, query_string=build_timing(age_seconds=10))

    assert (response.status_code, count_rows(ShelfEntry)) == (204, 1)
