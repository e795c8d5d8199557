import pytest
from pydantic import ValidationError

from derkenar.config import Settings


def test_settings_have_no_default_secret_key(settings, monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**settings.model_dump(exclude={"secret_key"}))


def test_settings_reject_a_short_secret_key(settings):
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**settings.model_dump() | {"secret_key": "short"})
