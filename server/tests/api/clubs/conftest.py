import pytest

from derkenar.models.club import ClubVisibility
from tests.factories.clubs import create_club
from tests.factories.users import create_user
from tests.support.clients import create_client


@pytest.fixture
def owner():
    return create_user()


@pytest.fixture
def owner_client(owner):
    return create_client(owner)


@pytest.fixture
def club(owner):
    return create_club(owner)


@pytest.fixture
def approval_club(owner):
    return create_club(owner, visibility=ClubVisibility.APPROVAL)
