import re

from underhook.core.services import Mail


class FakeMailer:
    """Prints each subject, which holds the sign-in code, and keeps the last mail per address."""

    def __init__(self) -> None:
        self.last_mail_by_recipient: dict[str, Mail] = {}

    async def send_mail(self, mail: Mail) -> None:
        self.last_mail_by_recipient[mail.recipient] = mail
        print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)

    def find_sign_in_code(self, email: str) -> str | None:
        mail = self.last_mail_by_recipient.get(email.strip().lower())
        match = re.search(r"\d{6}", mail.subject) if mail else None
        return match.group() if match else None
