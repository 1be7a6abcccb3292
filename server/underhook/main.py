"""Production entry: `python -m underhook.main`."""

import sys

import uvicorn
from pydantic import ValidationError

from underhook.adapters.chat_completions_model import ChatCompletionsModel, LanguageModelSettings
from underhook.adapters.disk_storage import DiskStorage
from underhook.adapters.smtp_mailer import SmtpMailer, SmtpSettings
from underhook.adapters.unbound_purchase_verifier import UnboundPurchaseVerifier
from underhook.app import create_app
from underhook.core.logs import configure_json_logs
from underhook.core.services import Services
from underhook.core.settings import Settings


class ProductionSettings(LanguageModelSettings, SmtpSettings, Settings):
    host: str = "127.0.0.1"
    port: int = 8000


def load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [
            f"{str(detail['loc'][0]).upper()} ({detail['msg']})" for detail in error.errors()
        ]
        sys.exit(f"Missing or invalid environment variables: {', '.join(problems)}")


def run_server() -> None:
    settings = load_settings()
    configure_json_logs()
    services = Services(
        language_model=ChatCompletionsModel(settings) if settings.language_model_url else None,
        mailer=SmtpMailer(settings),
        media_storage=DiskStorage(settings.media_directory),
        purchase_verifier=UnboundPurchaseVerifier(),
    )
    app = create_app(settings, services)
    uvicorn.run(app, host=settings.host, port=settings.port, log_config=None, access_log=False)


if __name__ == "__main__":
    run_server()
