import smtplib
import ssl

from flask import Flask
from flask_mail import Connection, Mail, Message

from derkenar.config import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 10

mail = Mail()


class VerifiedConnection(Connection):
    """Flask-Mail's own connection sets no timeout and does not verify certificates."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        host = smtplib.SMTP(settings.mail_server, settings.mail_port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.mail_use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = settings.mail_default_sender
    mail.init_app(app)


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Raises OSError, which includes every SMTP error, when the mail is not accepted."""
    with VerifiedConnection(mail.connect().mail) as connection:
        connection.send(Message(subject=subject, recipients=[recipient], body=body))
