import re
from email import message_from_bytes, policy
from typing import get_args

import pytest

from runeline.auth.sign_in_mail import MAIL_TEXTS, build_sign_in_message
from runeline.schemas import Language
from tests.auth.helpers import EMAIL, read_code, request_code


@pytest.mark.parametrize("language", get_args(Language))
def test_mail_arrives_intact_in_the_requested_language(client, inbox, language):
    request_code(client, language=language)

    (mail,) = inbox.list_mails()
    assert mail.subject == MAIL_TEXTS[language].subject.format(code=read_code(inbox))
    assert MAIL_TEXTS[language].footer in mail.text


def test_mail_is_english_by_default(client, inbox):
    request_code(client)

    assert "valid for 10 minutes" in inbox.list_mails()[0].text


@pytest.fixture
def html(app_context):
    message = build_sign_in_message(EMAIL, "012345", "de")
    return message_from_bytes(bytes(message), policy=policy.default).get_body().get_content()


def test_html_part_shows_the_code(html):
    assert ">012345<" in html


def test_html_part_loads_and_links_nothing(html):
    assert re.findall(r"src=|href=|url\(", html) == []
