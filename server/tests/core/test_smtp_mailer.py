import email
import email.policy

import pytest
from aiosmtpd.controller import Controller

from tests.support.network import find_free_port
from underhook.adapters.smtp_mailer import SmtpMailer, SmtpSettings
from underhook.core.enums import Locale
from underhook.core.services import MailDeliveryError
from underhook.features.accounts.sign_in_mail import build_sign_in_mail

MAIL = build_sign_in_mail("ana@example.com", "004217", Locale.FR_CA)


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  (aiosmtpd hook name)
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


def create_mailer(port, security="none"):
    settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=port,
        smtp_security=security,
        smtp_sender="Underhook <codes@example.com>",
    )
    return SmtpMailer(settings)


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_each_body_part_holds_the_code(smtp_server, subtype):
    await create_mailer(smtp_server.port).send_mail(MAIL)

    [message] = smtp_server.handler.messages
    assert "004217" in message.get_body([subtype]).get_content()


async def test_unreachable_server_raises_a_delivery_error():
    with pytest.raises(MailDeliveryError):
        await create_mailer(find_free_port()).send_mail(MAIL)


async def test_starttls_setting_refuses_a_server_without_tls(smtp_server):
    with pytest.raises(MailDeliveryError):
        await create_mailer(smtp_server.port, security="starttls").send_mail(MAIL)
