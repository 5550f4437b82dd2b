"""A loopback SMTP server that keeps the mail it receives, and an endpoint that shows it."""

import socket
from collections import deque
from dataclasses import dataclass
from email import message_from_bytes, policy
from typing import Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Blueprint, request

HOST = "127.0.0.1"
MAX_MAIL_COUNT = 1000


@dataclass(frozen=True)
class ReceivedMail:
    to: str
    subject: str
    text: str


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


class Inbox:
    """Receives mail on port, or on a free port when port is 0."""

    def __init__(self, port: int = 0) -> None:
        self.port = port or find_free_port()
        self.mails: deque[ReceivedMail] = deque(maxlen=MAX_MAIL_COUNT)
        self.controller = Controller(self, hostname=HOST, port=self.port)

    def start(self) -> None:
        self.controller.start()

    def stop(self) -> None:
        self.controller.stop()

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.stop()

    def list_mails(self, recipient: str | None = None) -> list[ReceivedMail]:
        """Return the mail to recipient, or all mail, newest first."""
        mails = list(self.mails)
        if recipient is None:
            return mails
        return [mail for mail in mails if mail.to == recipient.strip().lower()]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        """Store and print a mail. aiosmtpd finds this hook by its name."""
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(("plain",))
        text = body.get_content().replace("\r\n", "\n") if body else ""
        for recipient in envelope.rcpt_tos:
            self.mails.appendleft(ReceivedMail(recipient, str(message["Subject"]), text))
            print(f"Mail to {recipient}: {message['Subject']}", flush=True)
        return "250 OK"


def create_inbox_blueprint(inbox: Inbox) -> Blueprint:
    blueprint = Blueprint("inbox", __name__)

    @blueprint.get("/dev/mail")
    def list_mails() -> list[ReceivedMail]:
        return inbox.list_mails(request.args.get("to"))

    return blueprint
