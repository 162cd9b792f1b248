"""The production settings, changed only where the suite's clients and time limit require it."""

from config.settings import *  # noqa: F403
from config.settings import CELERY_BEAT_SCHEDULE, REST_FRAMEWORK

PUSH_ALLOWED_ORIGINS = [r"http://127\.0\.0\.1:\d+"]
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"] |= {"public_write": "100000/min"}
CELERY_BEAT_SCHEDULE = {
    name: entry | {"schedule": 1} if name.endswith("_notices") else entry
    for name, entry in CELERY_BEAT_SCHEDULE.items()
}
