"""The one definition of call order. Call next, positions, displays and estimates all use it."""

from collections.abc import Iterable
from datetime import datetime
from enum import IntEnum
from typing import Protocol, TypeVar


class WaitingEntry(Protocol):
    """The attributes of a waiting ticket that determine its call order."""

    @property
    def priority(self) -> bool: ...
    @property
    def enqueued_at(self) -> datetime: ...
    @property
    def enqueue_sequence(self) -> int: ...
    @property
    def scheduled_at(self) -> datetime | None: ...
    @property
    def checked_in_at(self) -> datetime | None: ...


EntryT = TypeVar("EntryT", bound=WaitingEntry)


class CallRank(IntEnum):
    DUE_BOOKING = 0
    PRIORITY = 1
    REGULAR = 2
    CHECKED_IN_BOOKING = 3
    ABSENT_BOOKING = 4


def get_call_rank(entry: WaitingEntry, now: datetime) -> CallRank:
    if entry.scheduled_at is None:
        return CallRank.PRIORITY if entry.priority else CallRank.REGULAR
    if entry.scheduled_at <= now:
        return CallRank.DUE_BOOKING
    return CallRank.CHECKED_IN_BOOKING if entry.checked_in_at else CallRank.ABSENT_BOOKING


def get_call_order_key(entry: WaitingEntry, now: datetime) -> tuple[CallRank, datetime, int]:
    return (
        get_call_rank(entry, now),
        entry.scheduled_at or entry.enqueued_at,
        entry.enqueue_sequence,
    )


def sort_by_call_order(entries: Iterable[EntryT], now: datetime) -> list[EntryT]:
    return sorted(entries, key=lambda entry: get_call_order_key(entry, now))


def select_next_entry(entries: Iterable[EntryT], now: datetime) -> EntryT | None:
    """Return the entry that Call next takes at `now`, or None when nobody can be called."""
    first_entry = min(entries, key=lambda entry: get_call_order_key(entry, now), default=None)
    if first_entry is None or get_call_rank(first_entry, now) is CallRank.ABSENT_BOOKING:
        return None
    return first_entry
