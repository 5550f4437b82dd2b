"""Writes the mail that carries a sign-in code."""

from dataclasses import dataclass

from flask import render_template
from flask_mail import Message

from runeline.auth.codes import CODE_LIFETIME
from runeline.schemas import Language


@dataclass(frozen=True)
class MailText:
    subject: str
    heading: str
    instruction: str
    validity: str
    footer: str


MAIL_TEXTS: dict[Language, MailText] = {
    "en": MailText(
        subject="{code} is your Runeline code",
        heading="Your sign-in code",
        instruction="Enter this code in the Runeline app to sign in.",
        validity="It works once and is valid for {minutes} minutes. Don’t share it with anyone.",
        footer="Didn’t ask for a code? Just ignore this email. Nobody can sign in without it.",
    ),
    "de": MailText(
        subject="{code} ist dein Runeline-Code",
        heading="Dein Anmeldecode",
        instruction="Gib diesen Code in der Runeline-App ein, um dich anzumelden.",
        validity="Er ist {minutes} Minuten gültig und funktioniert nur einmal. "
        "Gib ihn nicht weiter.",
        footer="Du hast keinen Code angefordert? Dann ignoriere diese E-Mail einfach. "
        "Ohne den Code kann sich niemand anmelden.",
    ),
    "es": MailText(
        subject="{code} es tu código de Runeline",
        heading="Tu código de acceso",
        instruction="Introduce este código en la app de Runeline para iniciar sesión.",
        validity="Es de un solo uso y caduca en {minutes} minutos. No lo compartas con nadie.",
        footer="¿No has pedido ningún código? Puedes ignorar este correo. "
        "Nadie puede iniciar sesión sin el código.",
    ),
    "it": MailText(
        subject="{code} è il tuo codice Runeline",
        heading="Il tuo codice di accesso",
        instruction="Inserisci questo codice nell’app Runeline per accedere.",
        validity="Vale una sola volta e scade tra {minutes} minuti. Non condividerlo con nessuno.",
        footer="Non hai richiesto un codice? Ignora pure questa email. "
        "Senza il codice nessuno può accedere.",
    ),
    "fr": MailText(
        subject="{code} est ton code Runeline",
        heading="Ton code de connexion",
        instruction="Saisis ce code dans l’appli Runeline pour te connecter.",
        validity="Il est à usage unique et valable {minutes} minutes. Ne le communique à personne.",
        footer="Tu n’as pas demandé de code\u00a0? Ignore simplement cet e-mail. "
        "Personne ne peut se connecter sans ce code.",
    ),
}


def build_sign_in_message(email: str, code: str, language: Language) -> Message:
    text = MAIL_TEXTS[language]
    subject = text.subject.format(code=code)
    validity = text.validity.format(minutes=CODE_LIFETIME.seconds // 60)
    return Message(
        subject,
        recipients=[email],
        body="\n\n".join([text.instruction, code, validity, text.footer, "Runeline\n"]),
        html=render_template(
            "sign_in_mail.html",
            language=language,
            subject=subject,
            text=text,
            code=code,
            validity=validity,
        ),
        extra_headers={"Auto-Submitted": "auto-generated", "Content-Language": language},
    )
