"""Settings for pytest."""

from chamae.notifications.vapid import generate_private_key
from dev.settings import *  # noqa: F403

DEBUG = False
PUBLIC_URL = "https://chamae.test"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
PUSH_SENDER = "dev.fake_push.FakePushSender"
VAPID_PRIVATE_KEY = generate_private_key()
