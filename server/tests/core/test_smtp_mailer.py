import pytest

from tests.support.network import find_free_port
from underhook.adapters.smtp_mailer import SmtpMailer, SmtpSettings
from underhook.core.enums import Locale
from underhook.core.services import Mail, MailDeliveryError
from underhook.features.accounts.sign_in_mail import build_sign_in_mail

MAIL = build_sign_in_mail("ana@example.com", "004217", Locale.FR_CA)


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


async def test_mail_without_html_is_plain_text(smtp_server):
    await create_mailer(smtp_server.port).send_mail(Mail("ana@example.com", "Report", "<b>Oss</b>"))

    [message] = smtp_server.handler.messages
    assert message.get_content_type() == "text/plain"


async def test_unreachable_server_raises_a_delivery_error():
    with pytest.raises(MailDeliveryError):
        await create_mailer(find_free_port()).send_mail(MAIL)


async def test_starttls_setting_refuses_a_server_without_tls(smtp_server):
    with pytest.raises(MailDeliveryError):
        await create_mailer(smtp_server.port, security="starttls").send_mail(MAIL)
