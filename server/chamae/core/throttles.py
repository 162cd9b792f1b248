import hashlib
import ipaddress
import logging
import time
from functools import cache
from typing import TYPE_CHECKING

from django.core.cache import BaseCache, caches
from django.core.cache.backends.locmem import LocMemCache
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle

if TYPE_CHECKING:
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)

IPV6_PREFIX_LENGTH = 64

# While Redis is down a shop must keep working, and password guesses must stay limited.
process_cache = LocMemCache(__name__, {"OPTIONS": {"MAX_ENTRIES": 10_000}})


@cache
def get_shared_cache() -> BaseCache:
    """Return one cache backend, and so one Redis connection pool, for the whole process.

    Django's `cache` creates one per async task, which would hold a connection per open stream.
    """
    return caches.create_connection("default")


class AddressThrottle(SimpleRateThrottle):
    """Counts a client address's requests in fixed windows. Subclasses set `scope`.

    DRF's own history list is read and written in two steps, so parallel requests overwrite each
    other. A cache increment is atomic across processes.
    """

    num_requests: int
    duration: int

    def get_client_id(self, request: Request) -> str:
        """Return the address or, for IPv6, its /64 network, all of which one client controls."""
        address = self.get_ident(request) or ""
        try:
            ipv6_address = ipaddress.IPv6Address(address)
        except ValueError:
            return address
        network = ipaddress.IPv6Network((ipv6_address, IPV6_PREFIX_LENGTH), strict=False)
        return str(ipv6_address.ipv4_mapped or network)

    def allow_request(self, request: Request, view: "APIView") -> bool:
        client_id = self.get_client_id(request).encode(errors="replace")
        window_index = int(time.time() // self.duration)
        key = f"throttle:{self.scope}:{window_index}:{hashlib.sha256(client_id).hexdigest()}"
        try:
            request_count = self._increment_counter(get_shared_cache(), key)
        except (RedisError, ValueError) as error:
            # ValueError: Redis restarted or evicted the key between the two calls.
            logger.warning("Throttle %s counts in this process: %s", self.scope, error)
            request_count = self._increment_counter(process_cache, key)
        return request_count <= self.num_requests

    def wait(self) -> float:
        return self.duration - time.time() % self.duration

    def _increment_counter(self, counters: BaseCache, key: str) -> int:
        counters.add(key, 0, timeout=2 * self.duration)
        return counters.incr(key)


class PublicReadThrottle(AddressThrottle):
    scope = "public_read"


class PublicWriteThrottle(AddressThrottle):
    scope = "public_write"
