"""Settings for development and browser tests. They need only a PostgreSQL server."""

import environ

from chamae.notifications.vapid import generate_private_key
from config.base_settings import *  # noqa: F403
from config.base_settings import (
    INSTALLED_APPS,
    PUSH_ALLOWED_ORIGINS,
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
CELERY_BROKER_TRANSPORT = "dev.broker:AtomicTransport"
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "data_folder_in": str(BROKER_DIRECTORY),
    "data_folder_out": str(BROKER_DIRECTORY),
    "control_folder": str(STATE_DIRECTORY / "broker-control"),
    "polling_interval": 0.1,
}
CELERY_BEAT_SCHEDULE_FILENAME = str(STATE_DIRECTORY / "beat-schedule")

EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
DEFAULT_FROM_EMAIL = "Chamaê <chamae@localhost>"

VAPID_KEY_FILE = STATE_DIRECTORY / "vapid-private-key"
if not VAPID_KEY_FILE.exists():
    VAPID_KEY_FILE.write_text(generate_private_key())
VAPID_PRIVATE_KEY = env.str("VAPID_PRIVATE_KEY", default=VAPID_KEY_FILE.read_text())
VAPID_SUBJECT = "mailto:chamae@example.com"
# Tests run a mock push service on the loopback interface.
PUSH_ALLOWED_ORIGINS = [*PUSH_ALLOWED_ORIGINS, r"http://127\.0\.0\.1:\d+"]

ACCEPT_SUBSCRIPTION_REPORTS = True

# Browser tests create one account each, all from one address.
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"] |= {
    "sign_up": "1000/min",
    "sign_in_address": "1000/min",
}
