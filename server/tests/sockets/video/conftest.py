import pytest

from tests.factories.clubs import create_club
from tests.factories.users import create_user
from tests.support.janus import FakeJanus
from tests.support.video import create_started_event


@pytest.fixture(autouse=True)
def janus(monkeypatch):
    janus = FakeJanus()
    monkeypatch.setattr("derkenar.integrations.janus.session.open_websocket", janus.connect)
    yield janus
    for connection in janus.connections:
        connection.abort()


@pytest.fixture
def owner():
    return create_user()


@pytest.fixture
def club(owner):
    return create_club(owner)


@pytest.fixture
def event(club):
    return create_started_event(club)
