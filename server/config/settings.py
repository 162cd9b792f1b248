"""Production settings. A missing environment variable stops the process at start-up."""

from email.utils import parseaddr
from urllib.parse import urlsplit

import environ

from config.base_settings import *  # noqa: F403
from config.base_settings import REST_FRAMEWORK, build_database_settings

env = environ.Env()

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]

DATABASES = {"default": build_database_settings(env.str("DATABASE_URL"))}
CACHES = {"default": env.cache_url("CACHE_URL")}
MEDIA_ROOT = env.str("MEDIA_ROOT")

CELERY_BROKER_URL = env.str("CELERY_BROKER_URL")
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 1}

globals().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# With no key, the customer pages offer their own sound in place of notices.
VAPID_PRIVATE_KEY = env.str("VAPID_PRIVATE_KEY", default="")
VAPID_SUBJECT = env.str("VAPID_SUBJECT", default=f"mailto:{parseaddr(DEFAULT_FROM_EMAIL)[1]}")

REST_FRAMEWORK["NUM_PROXIES"] = env.int("NUM_PROXIES", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = ["^healthz$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# A report carries no store receipt, so a client could forge it.
ACCEPT_SUBSCRIPTION_REPORTS = False
