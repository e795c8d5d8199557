from derkenar.config import Settings


def build_settings(**values):
    return Settings(
        secret_key="test-secret-key-of-at-least-32-characters",
        public_url="http://localhost",
        cors_origins=[],
        mail_default_sender="Derkenar <noreply@derkenar.example>",
        operator_name="Derkenar Test",
        operator_email="contact@derkenar.example",
        **values,
    )
