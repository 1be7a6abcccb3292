from pathlib import Path
from string import Template

from underhook.core.enums import Locale
from underhook.core.services import Mail
from underhook.features.accounts.sign_in import CODE_LIFETIME_MINUTES

HTML_TEMPLATE = Template(Path(__file__).with_suffix(".html").read_text(encoding="utf-8"))

TEXTS_BY_LOCALE = {
    Locale.EN: {
        "subject": "{code} is your Underhook code",
        "heading": "Your sign-in code",
        "instruction": (
            f"Enter it in the app within {CODE_LIFETIME_MINUTES} minutes. It works once."
        ),
        "footer": "Didn’t ask for a code? You can ignore this e-mail.",
    },
    Locale.FR_CA: {
        "subject": "{code} est votre code Underhook",
        "heading": "Votre code de connexion",
        "instruction": (
            f"Entrez-le dans l’appli d’ici {CODE_LIFETIME_MINUTES} minutes. Il ne sert qu’une fois."
        ),
        "footer": "Vous n’avez pas demandé de code? Vous pouvez ignorer ce courriel.",
    },
}


def build_sign_in_mail(email: str, code: str, locale: Locale) -> Mail:
    texts = TEXTS_BY_LOCALE[locale]
    return Mail(
        recipient=email,
        subject=texts["subject"].format(code=code),
        text_body="\n\n".join([texts["heading"], code, texts["instruction"], texts["footer"]]),
        html_body=HTML_TEMPLATE.substitute(texts, code=code, locale=locale),
    )
