"""The access table's row type. Each `rules_*.py` module here exports a list named RULES."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import NamedTuple


class Statuses(NamedTuple):
    anonymous: int
    attendant: int
    owner: int
    other_owner: int


def allow_anyone(status):
    return Statuses(status, status, status, status)


def allow_staff(status, *, other_owner=404):
    return Statuses(401, status, status, other_owner)


def allow_owner(status, *, other_owner=404):
    return Statuses(401, 403, status, other_owner)


@dataclass(frozen=True)
class Rule:
    """`arrange(shop)` returns the route's path parameters, and optionally `body` and `query`.

    `shop` has the attributes business, owner, attendant, queue, service and service_point.
    """

    method: str
    route: str
    statuses: Statuses
    arrange: Callable = lambda shop: {}
