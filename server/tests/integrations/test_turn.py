from uuid import UUID

from pydantic import SecretStr

from derkenar.integrations.turn import build_ice_servers

USER_ID = UUID(int=1)


def test_no_ice_server_is_used_by_default():
    assert build_ice_servers(USER_ID) == []


def test_credential_signs_the_expiry_time_and_user(settings, monkeypatch, time_machine):
    monkeypatch.setattr(settings, "turn_urls", ["turn:turn.derkenar.example"])
    monkeypatch.setattr(settings, "turn_secret", SecretStr("secret"))
    time_machine.move_to(0, tick=False)

    [server] = build_ice_servers(USER_ID)

    assert server.username == f"43200:{USER_ID}"
    # From `openssl dgst -sha1 -hmac secret -binary | base64`.
    assert server.credential == "CSLmW7lTBN6k0n/ITddIiJeupLM="
