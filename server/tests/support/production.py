import os

PRODUCTION_VARIABLES = {
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "SECRET_KEY": "tests-only-abcdefghijklmnopqrstuvwxyz-0123456789-ABCDEFGH",
    "PUBLIC_URL": "https://127.0.0.1",
    "DATABASE_URL": "postgres:///unused",
    "CACHE_URL": "redis://unused.invalid/0",
    "CELERY_BROKER_URL": "redis://unused.invalid/1",
    "MEDIA_ROOT": "/unused",
    "EMAIL_URL": "smtp://unused.invalid",
    "DEFAULT_FROM_EMAIL": "Chamaê <chamae@example.com>",
    "NUM_PROXIES": "1",
}


def build_production_environment(**variables):
    return (
        os.environ | PRODUCTION_VARIABLES | {name: str(value) for name, value in variables.items()}
    )
