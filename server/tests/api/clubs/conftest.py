import pytest

from derkenar.models.club import ClubVisibility
from tests.factories.clubs import create_club


@pytest.fixture
def approval_club(owner):
    return create_club(owner, visibility=ClubVisibility.APPROVAL)
