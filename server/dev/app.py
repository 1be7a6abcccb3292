from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fake_language_model import FakeLanguageModel
from dev.fake_mailer import FakeMailer
from dev.fake_purchase_verifier import FakePurchaseVerifier
from dev.router import create_dev_router
from underhook.adapters.disk_storage import DiskStorage
from underhook.app import create_app
from underhook.core.services import Services
from underhook.core.settings import Settings

# The browser preview runs on Metro's port, which is another origin.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app(settings: Settings) -> FastAPI:
    """Build the real application with stand-ins for its outside services."""
    mailer = FakeMailer()
    services = Services(
        language_model=FakeLanguageModel(),
        mailer=mailer,
        media_storage=DiskStorage(settings.media_directory),
        purchase_verifier=FakePurchaseVerifier(),
    )
    app = create_app(settings, services)
    app.include_router(create_dev_router(mailer))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
