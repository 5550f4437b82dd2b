"""Sends mail through Flask-Mail, with the timeout and certificate check that it lacks."""

import smtplib
import ssl
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from email.utils import make_msgid
from threading import BoundedSemaphore

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from runeline.config import Settings, get_settings
from runeline.errors import ApiError

MAX_CONCURRENT_SEND_COUNT = 4
SEND_SLOT_TIMEOUT_S = 2
RETRY_AFTER_S = 10

send_slots = BoundedSemaphore(MAX_CONCURRENT_SEND_COUNT)


class MailUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(503, "mail_unavailable", "The mail could not be sent", RETRY_AFTER_S)


class VerifiedConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.mail_server, settings.mail_port)
        host: smtplib.SMTP
        if settings.mail_security == "tls":
            context = ssl.create_default_context()
            host = smtplib.SMTP_SSL(*address, timeout=settings.mail_timeout_s, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=settings.mail_timeout_s)
        if settings.mail_security == "starttls":
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host

    def __exit__(self, *_exception: object) -> None:
        # A failed QUIT neither undoes a delivery nor explains a failure.
        if self.host is not None:
            with suppress(OSError):
                self.host.quit()


@contextmanager
def hold_send_slot() -> Iterator[None]:
    """Bound the sends of this process, so that a stalled SMTP server cannot drain the pool."""
    if not send_slots.acquire(timeout=SEND_SLOT_TIMEOUT_S):
        raise MailUnavailableError()
    try:
        yield
    finally:
        send_slots.release()


def send_message(message: Message) -> None:
    # The default id ends in this machine's host name, which spam filters penalise.
    sender_domain = get_settings().mail_default_sender.email.rpartition("@")[2]
    message.msgId = make_msgid(domain=sender_domain)
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except (OSError, UnicodeError) as error:
        # The text of an SMTP error can hold the recipient's address, which must stay out of logs.
        current_app.logger.error("Mail not sent: %s", type(error).__name__)
        raise MailUnavailableError() from None


def init_mail(app: Flask, settings: Settings) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = str(settings.mail_default_sender)
    Mail(app)
