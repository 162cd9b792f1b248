"""Settings for development and browser tests. They need only a PostgreSQL server."""

import environ

from config.base_settings import *  # noqa: F403
from config.base_settings import (
    INSTALLED_APPS,
    REST_FRAMEWORK,
    SERVER_DIRECTORY,
    build_database_settings,
)

env = environ.Env()
env.read_env(SERVER_DIRECTORY.parent / ".env")

DEBUG = True
SECRET_KEY = "development-only"
ALLOWED_HOSTS = ["*"]
PUBLIC_URL: str = env.str(
    "PUBLIC_URL", default=f"http://localhost:{env.int('SERVER_PORT', default=8000)}"
)
INSTALLED_APPS = [*INSTALLED_APPS, "dev"]

DATABASES = {
    "default": build_database_settings(env.str("DATABASE_URL", default="postgres:///chamae"))
}

STATE_DIRECTORY = SERVER_DIRECTORY / "var" / DATABASES["default"]["NAME"]
MEDIA_ROOT = STATE_DIRECTORY / "media"
BROKER_DIRECTORY = STATE_DIRECTORY / "broker"
BROKER_DIRECTORY.mkdir(parents=True, exist_ok=True)

CELERY_BROKER_URL = "filesystem://localhost"
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "data_folder_in": str(BROKER_DIRECTORY),
    "data_folder_out": str(BROKER_DIRECTORY),
    "control_folder": str(STATE_DIRECTORY / "broker-control"),
    "polling_interval": 0.1,
}
CELERY_BEAT_SCHEDULE_FILENAME = str(STATE_DIRECTORY / "beat-schedule")

EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
DEFAULT_FROM_EMAIL = "Chamaê <chamae@localhost>"

ACCEPT_SUBSCRIPTION_REPORTS = True

# Browser tests create one account each, all from one address.
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"] |= {"sign_up": "1000/min", "sign_in_address": "1000/min"}
