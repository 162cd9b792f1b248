"""Production settings. A missing or unsafe environment variable stops the process at start-up."""

from email.utils import parseaddr
from urllib.parse import urlsplit

import environ

from config import environment
from config.base_settings import *  # noqa: F403
from config.base_settings import LOGGING, REST_FRAMEWORK, build_database_settings
from config.environment import read_url, read_variable

SECRET_KEY = read_variable(
    "SECRET_KEY", environment.parse_secret_key, "at least 50 random characters"
)
PUBLIC_URL = read_variable(
    "PUBLIC_URL", environment.parse_https_origin, "an origin such as https://fila.example.com"
)
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]
MEDIA_ROOT = read_variable("MEDIA_ROOT", environment.parse_absolute_path, "an absolute path")

DATABASES = {"default": build_database_settings(read_url("DATABASE_URL", "postgres", "postgresql"))}
DATABASES["default"]["OPTIONS"] = {
    "connect_timeout": 5,
    "tcp_user_timeout": 15_000,
    # A host that disappears in a transaction would otherwise keep a queue's row lock for hours.
    "options": "-c lock_timeout=15s -c idle_in_transaction_session_timeout=60s",
    **DATABASES["default"]["OPTIONS"],
}

# With no timeout, a Redis server that stops answering would block every request thread.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": read_url("CACHE_URL", "redis", "rediss"),
        "OPTIONS": {"socket_connect_timeout": 1, "socket_timeout": 1},
    }
}
CELERY_BROKER_URL = read_url("CELERY_BROKER_URL", "redis", "rediss")
CELERY_BROKER_TRANSPORT_OPTIONS = {
    # Rows hold the pending work, so no message needs redelivery. With the emulation, a worker
    # crashes when Redis stops while a message is unacknowledged.
    "ack_emulation": False,
    "max_retries": 0,
    "socket_connect_timeout": 1,
    "socket_timeout": 2,
}

globals().update(
    environ.Env.email_url_config(read_url("EMAIL_URL", "smtp", "smtp+tls", "smtp+ssl"))
)
DEFAULT_FROM_EMAIL = read_variable("DEFAULT_FROM_EMAIL", environment.parse_sender, "an address")

# With no key, the customer pages offer their own sound in place of notices.
VAPID_PRIVATE_KEY = read_variable(
    "VAPID_PRIVATE_KEY", environment.parse_vapid_key, "the output of generate_vapid_key", default=""
)
VAPID_SUBJECT = read_variable(
    "VAPID_SUBJECT", str, "a URL", default=f"mailto:{parseaddr(DEFAULT_FROM_EMAIL)[1]}"
)

REST_FRAMEWORK["NUM_PROXIES"] = read_variable(
    "NUM_PROXIES", environment.parse_proxy_count, "a non-negative integer", default="0"
)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = ["^healthz$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# Uvicorn and Celery install handlers of their own, which would bypass the formatter.
LOGGING["formatters"]["default"]["class"] = "chamae.core.logs.RedactingFormatter"
LOGGING["loggers"] |= {
    "uvicorn": {"handlers": [], "propagate": True},
    "uvicorn.error": {"level": "WARNING"},
    "uvicorn.access": {"handlers": [], "propagate": False},
}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

# A report carries no store receipt, so a client could forge it.
ACCEPT_SUBSCRIPTION_REPORTS = False
