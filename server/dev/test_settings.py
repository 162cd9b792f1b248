"""Settings for pytest."""

from dev.settings import *  # noqa: F403

DEBUG = False
PUBLIC_URL = "https://chamae.test"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
