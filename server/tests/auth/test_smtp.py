import socket
import ssl
from contextlib import ExitStack

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from runeline.auth import smtp
from runeline_dev.inbox import HOST, Inbox, find_free_port
from tests.auth.helpers import (
    EMAIL,
    build_mail_settings,
    get_error,
    receive_code,
    request_code,
    verify_code,
)

MAIL_UNAVAILABLE = (503, "mail_unavailable")


class RefusingInbox(Inbox):
    async def handle_RCPT(self, _server, _session, _envelope, address, _options):  # noqa: N802
        return f"550 <{address}> is unknown"


class DisconnectingInbox(Inbox):
    async def handle_QUIT(self, server, _session, _envelope):  # noqa: N802
        server.transport.abort()
        return "221 Bye"


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def setting_overrides(port):
    return build_mail_settings(port)


def test_unreachable_server_is_reported(client):
    assert get_error(request_code(client)) == MAIL_UNAVAILABLE


def test_silent_server_is_reported_after_the_timeout(client, settings, port):
    settings.mail_timeout_s = 0.05
    with socket.create_server((HOST, port)):
        assert get_error(request_code(client)) == MAIL_UNAVAILABLE


def test_refused_recipient_is_reported(client, port):
    with RefusingInbox(port):
        assert get_error(request_code(client)) == MAIL_UNAVAILABLE


def test_failure_is_logged_without_the_address(client, port, caplog):
    with RefusingInbox(port):
        request_code(client)

    messages = [record.getMessage() for record in caplog.records if "runeline" in record.name]
    assert "Mail not sent: SMTPRecipientsRefused" in messages
    assert EMAIL not in "".join(messages)


def test_sending_resumes_at_once_after_a_failure(client, port):
    request_code(client)

    with Inbox(port):
        assert request_code(client).status_code == 204


def test_failed_resend_keeps_the_previous_code_valid(client, port, clock):
    with Inbox(port) as inbox:
        code = receive_code(client, inbox)
    clock.shift(60)

    request_code(client)

    assert verify_code(client, code).status_code == 200


def test_disconnect_after_delivery_counts_as_sent(client, port):
    with DisconnectingInbox(port):
        assert request_code(client).status_code == 204


def test_request_is_refused_while_every_send_slot_is_taken(client, port, monkeypatch):
    monkeypatch.setattr(smtp, "SEND_SLOT_TIMEOUT_S", 0.01)
    with Inbox(port), ExitStack() as stack:
        for _ in range(smtp.MAX_CONCURRENT_SEND_COUNT):
            stack.enter_context(smtp.hold_send_slot())

        assert get_error(request_code(client)) == MAIL_UNAVAILABLE


def test_starttls_mode_refuses_a_server_without_tls(client, settings, port):
    settings.mail_security = "starttls"
    with Inbox(port):
        assert get_error(request_code(client)) == MAIL_UNAVAILABLE


@pytest.fixture
def trusted_authority(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


def create_tls_inbox(port, security, certificate, **options):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)
    options["ssl_context" if security == "tls" else "tls_context"] = context
    inbox = Inbox(port)
    inbox.controller = Controller(inbox, hostname=HOST, port=port, **options)
    return inbox


@pytest.mark.parametrize("security", ["starttls", "tls"])
class TestCertificateCheck:
    @pytest.fixture
    def setting_overrides(self, port, security):
        return build_mail_settings(port, mail_security=security)

    def test_trusted_certificate_is_accepted(self, client, port, security, trusted_authority):
        with create_tls_inbox(port, security, trusted_authority.issue_cert(HOST)):
            assert request_code(client).status_code == 204

    def test_unknown_authority_is_refused(self, client, port, security, trusted_authority):
        with create_tls_inbox(port, security, trustme.CA().issue_cert(HOST)):
            assert get_error(request_code(client)) == MAIL_UNAVAILABLE

    def test_other_host_name_is_refused(self, client, port, security, trusted_authority):
        with create_tls_inbox(port, security, trusted_authority.issue_cert("mail.example.com")):
            assert get_error(request_code(client)) == MAIL_UNAVAILABLE


@pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")
@pytest.mark.parametrize(
    ("password", "expected_status"), [("correct", 204), ("wrong", 503), ("nön-ASCII", 503)]
)
def test_credentials_are_presented(
    client, settings, port, trusted_authority, password, expected_status
):
    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"runeline", b"correct"), handled=False)

    settings.mail_security = "starttls"
    settings.mail_username = "runeline"
    settings.mail_password = SecretStr(password)
    certificate = trusted_authority.issue_cert(HOST)
    with create_tls_inbox(
        port, "starttls", certificate, authenticator=authenticate, auth_required=True
    ):
        assert request_code(client).status_code == expected_status
