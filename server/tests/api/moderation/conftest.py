import pytest

from tests.factories.posts import create_post
from tests.factories.users import create_user
from tests.support.moderation import ModeratorClient


@pytest.fixture
def author():
    return create_user()


@pytest.fixture
def reporter():
    return create_user()


@pytest.fixture
def post(author):
    return create_post(author, text="An insult")


@pytest.fixture
def moderator():
    return ModeratorClient()
