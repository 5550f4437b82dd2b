import smtplib
from email.message import EmailMessage

import pytest
from flask import Flask

from runeline_dev.inbox import HOST, Inbox, create_inbox_blueprint


@pytest.fixture
def inbox():
    with Inbox() as inbox:
        yield inbox


def send_mail(inbox, recipient, subject):
    message = EmailMessage()
    message["Subject"] = subject
    message.set_content("Grüße")
    with smtplib.SMTP(HOST, inbox.port) as connection:
        connection.send_message(message, "sign-in@example.com", [recipient])


def test_endpoint_lists_the_mail_of_one_address_newest_first(inbox):
    app = Flask(__name__)
    app.register_blueprint(create_inbox_blueprint(inbox))
    send_mail(inbox, "anna@example.com", "First")
    send_mail(inbox, "ben@example.com", "Other")
    send_mail(inbox, "anna@example.com", "Second")

    response = app.test_client().get("/dev/mail?to=Anna@example.com")

    assert response.json == [
        {"to": "anna@example.com", "subject": "Second", "text": "Grüße\n"},
        {"to": "anna@example.com", "subject": "First", "text": "Grüße\n"},
    ]


def test_received_mail_is_printed(inbox, capsys):
    send_mail(inbox, "anna@example.com", "123456 is your Runeline code")

    assert capsys.readouterr().out == "Mail to anna@example.com: 123456 is your Runeline code\n"


def test_production_application_has_no_dev_endpoint(app):
    assert [rule.rule for rule in app.url_map.iter_rules() if rule.rule.startswith("/dev")] == []
