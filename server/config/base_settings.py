"""Settings that are the same in every environment."""

from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from csp.constants import NONE, SELF

django_stubs_ext.monkeypatch()

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
WEB_BUILD_DIRECTORY = SERVER_DIRECTORY.parent / "web" / "dist"

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "chamae.core",
    "chamae.accounts",
    "chamae.notifications",
    "chamae.businesses",
    "chamae.queues",
    "chamae.displays",
    "chamae.appointments",
    "chamae.registers",
    "chamae.expenses",
    "chamae.board",
    "chamae.reports",
    "chamae.public",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "csp.middleware.CSPMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

DATA_UPLOAD_MAX_MEMORY_SIZE = 8 * 1024 * 1024
MEDIA_URL = "/media/"

# Ticket and booking URLs are credentials, so no page may send its URL as a referrer.
SECURE_REFERRER_POLICY = "no-referrer"
CONTENT_SECURITY_POLICY = {
    "DIRECTIVES": {
        "default-src": [SELF],
        "base-uri": [NONE],
        "form-action": [SELF],
        "frame-ancestors": [NONE],
        "object-src": [NONE],
    }
}

REQUEST_THREAD_COUNT = 8
DATABASE_POOL_SIZE = 10


def build_database_settings(database_url: str) -> dict[str, Any]:
    database: dict[str, Any] = environ.Env.db_url_config(database_url)
    database["CONN_HEALTH_CHECKS"] = True
    # Allows prepared statements. Django's own cursors bind on the client, and never prepare.
    database.setdefault("OPTIONS", {})["prepare_threshold"] = 0
    database["OPTIONS"]["pool"] = {
        "min_size": 1,
        "max_size": DATABASE_POOL_SIZE,
        "timeout": 5,
        # The pool doubles its retry delay for this long, which would prolong an outage. After it
        # gives up, the next request starts a new attempt.
        "reconnect_timeout": 1,
    }
    return database


REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": ["chamae.core.permissions.DenyAll"],
    "DEFAULT_PARSER_CLASSES": ["chamae.core.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["chamae.core.renderers.CamelCaseRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "chamae.core.negotiation.FirstRendererNegotiation",
    "DEFAULT_SCHEMA_CLASS": "chamae.core.schema.ApiSchema",
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "NUM_PROXIES": 0,
    # An error message may quote a lone surrogate from the request, which UTF-8 can't encode.
    "UNICODE_JSON": False,
    "DEFAULT_THROTTLE_RATES": {
        "sign_in_address": "60/min",
        "sign_in_email": "10/min",
        "sign_up": "30/hour",
        "password_reset": "30/hour",
        "account_change": "10/min",
        "public_read": "3000/min",
        "public_write": "300/min",
        "public_booking": "60/hour",
    },
}

JSON_CAMEL_CASE = {"JSON_UNDERSCOREIZE": {"no_underscore_before_number": True}}

DRF_STANDARDIZED_ERRORS = {
    "EXCEPTION_HANDLER_CLASS": "chamae.core.error_handling.ApiExceptionHandler",
    "EXCEPTION_FORMATTER_CLASS": "chamae.core.error_handling.CamelCaseExceptionFormatter",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Chamaê API",
    "VERSION": "1",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "SCHEMA_PATH_PREFIX_TRIM": True,
    "SERVERS": [{"url": "/api/v1"}],
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
        "chamae.core.schema.allow_overlapping_alternatives",
    ],
}

CELERY_TASK_IGNORE_RESULT = True
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": interval_seconds}
    for task_name, interval_seconds in {
        "chamae.accounts.tasks.send_pending_password_reset_emails": 60,
        "chamae.appointments.tasks.erase_expired_booking_data": 3600,
        "chamae.appointments.tasks.extend_all_series": 3600,
        "chamae.appointments.tasks.issue_due_booking_tickets": 30,
        "chamae.businesses.tasks.purge_deleted_businesses": 60,
        "chamae.core.tasks.delete_expired_idempotency_records": 3600,
        "chamae.displays.tasks.delete_expired_pairing_requests": 600,
        "chamae.notifications.tasks.delete_expired_subscriptions": 3600,
        "chamae.notifications.tasks.deliver_pending_notices": 30,
        "chamae.queues.tasks.close_business_days": 60,
        "chamae.queues.tasks.send_pending_ticket_notices": 30,
        "chamae.queues.tasks.erase_expired_ticket_data": 3600,
    }.items()
}

EMAIL_TIMEOUT = 10

PUSH_SENDER = "chamae.notifications.senders.WebPushSender"
# Regular expressions for the browsers' push services. A subscription names its own endpoint, so
# this list is all that limits where the server posts.
PUSH_ALLOWED_ORIGINS = [
    r"https://fcm\.googleapis\.com",
    r"https://updates\.push\.services\.mozilla\.com",
    r"https://[a-z0-9-]+\.push\.apple\.com",
    r"https://[a-z0-9-]+\.notify\.windows\.com",
]

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
