import hashlib
import logging
import time
from typing import TYPE_CHECKING

from django.core.cache import cache
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle

if TYPE_CHECKING:
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)


class AddressThrottle(SimpleRateThrottle):
    """Counts a client address's requests in fixed windows. Subclasses set `scope`.

    DRF's own history list is read and written in two steps, so parallel requests overwrite each
    other. A cache increment is atomic across processes.
    """

    num_requests: int
    duration: int

    def get_client_id(self, request: Request) -> str:
        return self.get_ident(request) or ""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        client_id = self.get_client_id(request).encode(errors="replace")
        window_index = int(time.time() // self.duration)
        key = f"throttle:{self.scope}:{window_index}:{hashlib.sha256(client_id).hexdigest()}"
        try:
            cache.add(key, 0, timeout=2 * self.duration)
            return cache.incr(key) <= self.num_requests
        except RedisError as error:
            # A shop must keep working while the cache is down.
            logger.warning("Throttle %s skipped: %s", self.scope, error)
            return True

    def wait(self) -> float:
        return self.duration - time.time() % self.duration


class PublicReadThrottle(AddressThrottle):
    scope = "public_read"


class PublicWriteThrottle(AddressThrottle):
    scope = "public_write"
