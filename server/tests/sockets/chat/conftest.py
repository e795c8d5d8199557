import pytest

from tests.factories.clubs import add_member, create_club
from tests.factories.users import create_user
from tests.support.chat import ChatClient


@pytest.fixture
def owner_user():
    return create_user()


@pytest.fixture
def club(owner_user):
    return create_club(owner_user)


@pytest.fixture
def owner(club, owner_user):
    return ChatClient(owner_user, club)


@pytest.fixture
def member(club):
    return ChatClient(add_member(club), club)


@pytest.fixture
def other_member(club):
    return ChatClient(add_member(club), club)
