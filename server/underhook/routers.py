from underhook.core import health
from underhook.features.accounts import router as accounts
from underhook.features.children import router as children
from underhook.features.gyms import router as gyms
from underhook.features.notifications import router as notifications
from underhook.features.progress import router as progress
from underhook.features.schedule import router as schedule
from underhook.features.training import router as training

PUBLIC_ROUTERS = [
    accounts.public_router,
    health.public_router,
]

AUTHENTICATED_ROUTERS = [
    accounts.router,
    children.router,
    gyms.router,
    notifications.router,
    progress.router,
    schedule.router,
    training.router,
]
