"""Ticket statistics by business day. Each function reads a bounded range of days."""

from collections import Counter
from datetime import date, datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Avg, Count, F, Max, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Greatest

from chamae.appointments.models import Appointment
from chamae.businesses.models import Business
from chamae.businesses.schedule import ONE_DAY
from chamae.queues.models import Ticket, TicketSource, TicketState
from chamae.registers.models import ServiceRecord

HISTORY_PAGE_SPAN = timedelta(days=30)
ONE_HOUR = timedelta(hours=1)
ONE_WEEK = timedelta(weeks=1)


class DayTotals(NamedTuple):
    date: date
    join_count: int = 0
    served_count: int = 0
    no_show_count: int = 0
    gave_up_count: int = 0
    average_wait_seconds: int | None = None


class HourCount(NamedTuple):
    hour: int
    join_count: int


class ServedCount(NamedTuple):
    id: UUID
    name: str
    served_count: int


class HistoryPage(NamedTuple):
    results: list[DayTotals]
    next_cursor: date | None


def filter_counted_tickets() -> QuerySet[Ticket]:
    return Ticket.objects.exclude(state=TicketState.CANCELLED)


def filter_business_tickets(business: Business) -> QuerySet[Ticket]:
    # Literal queue ids let PostgreSQL use the (queue, day_key) index whatever its estimates are.
    queue_ids = list(business.queues.values_list("id", flat=True))
    return filter_counted_tickets().filter(queue_id__in=queue_ids)


def get_day_statistics(business: Business, day_key: date) -> dict[str, Any]:
    tickets = filter_business_tickets(business)
    compared_days = _list_day_totals(tickets.filter(day_key__in=[day_key, day_key - ONE_WEEK]))
    totals_by_day = {totals.date: totals for totals in compared_days}
    day_tickets = tickets.filter(day_key=day_key)
    served_tickets = day_tickets.filter(state=TicketState.DONE)
    return {
        **totals_by_day.get(day_key, DayTotals(day_key))._asdict(),
        "previous_week": totals_by_day.get(day_key - ONE_WEEK),
        "join_count_by_hour": _count_joins_by_hour(business, day_tickets),
        "served_count_by_service": _count_served_by_service(served_tickets),
        "served_count_by_attendant": _count_served_by_attendant(served_tickets),
    }


def get_history_page(business: Business, cursor: date) -> HistoryPage:
    """Return days with tickets, newest first, from the last one on or before `cursor`."""
    last_day_key = _find_last_day_key(business, cursor)
    if last_day_key is None:
        return HistoryPage([], None)
    first_day_key = last_day_key - HISTORY_PAGE_SPAN + ONE_DAY
    tickets = filter_business_tickets(business).filter(day_key__range=(first_day_key, last_day_key))
    next_cursor = _find_last_day_key(business, first_day_key - ONE_DAY)
    return HistoryPage(_list_day_totals(tickets), next_cursor)


def _find_last_day_key(business: Business, max_day_key: date) -> date | None:
    tickets = filter_counted_tickets().filter(queue=OuterRef("id"), day_key__lte=max_day_key)
    queue_last_day_key = Subquery(tickets.order_by("-day_key").values("day_key")[:1])
    last_day_key: date | None = business.queues.aggregate(last=Max(queue_last_day_key))["last"]
    return last_day_key


def _list_day_totals(tickets: QuerySet[Ticket]) -> list[DayTotals]:
    is_served = Q(state=TicketState.DONE)
    # A booked customer who is called before the booked time has waited zero, not less.
    wait = Greatest("called_at", "joined_at") - F("joined_at")
    rows = (
        tickets.values_list("day_key")
        .annotate(
            join_count=Count("*"),
            served_count=Count("id", filter=is_served),
            no_show_count=Count("id", filter=Q(state=TicketState.NO_SHOW)),
            gave_up_count=Count("id", filter=Q(state=TicketState.GAVE_UP)),
            average_wait=Avg(wait, filter=is_served),
        )
        .order_by("-day_key")
    )
    return [DayTotals._make([*row[:-1], _round_to_seconds(row[-1])]) for row in rows]


def _round_to_seconds(duration: timedelta | None) -> int | None:
    return None if duration is None else round(duration.total_seconds())


def _count_joins_by_hour(business: Business, tickets: QuerySet[Ticket]) -> list[HourCount]:
    """Return each local hour from the first join to the last, in order across midnight."""
    join_counts = Counter(
        _truncate_to_local_hour(business, joined_at)
        for joined_at in tickets.values_list("joined_at", flat=True)
    )
    if not join_counts:
        return []
    first_hour = min(join_counts)
    hour_count = (max(join_counts) - first_hour) // ONE_HOUR + 1
    hours = (first_hour + index * ONE_HOUR for index in range(hour_count))
    return [HourCount(hour.hour, join_counts[hour]) for hour in hours]


def _truncate_to_local_hour(business: Business, instant: datetime) -> datetime:
    return instant.astimezone(business.zone).replace(minute=0, second=0, microsecond=0, tzinfo=None)


def _count_served_by_service(served_tickets: QuerySet[Ticket]) -> list[ServedCount]:
    """Count each recorded service once per ticket. A ticket with no record counts its booking's."""
    columns = ("ticket_id", "service_id", "service__name")
    recorded = set(ServiceRecord.objects.filter(ticket__in=served_tickets).values_list(*columns))
    recorded_ticket_ids = {ticket_id for ticket_id, _, _ in recorded}
    # With all of the day's tickets to match, PostgreSQL may scan every appointment instead.
    booking_tickets = served_tickets.filter(source=TicketSource.BOOKING)
    booked = Appointment.objects.filter(ticket__in=booking_tickets).values_list(*columns)
    rows = [*recorded, *(row for row in booked if row[0] not in recorded_ticket_ids)]
    return _rank_counts(Counter((service_id, name) for _, service_id, name in rows))


def _count_served_by_attendant(served_tickets: QuerySet[Ticket]) -> list[ServedCount]:
    tickets = served_tickets.filter(attendant__isnull=False)
    return _rank_counts(Counter(tickets.values_list("attendant_id", "attendant__display_name")))


def _rank_counts(counts: Counter[tuple[UUID, str]]) -> list[ServedCount]:
    rows = [ServedCount(*key, served_count) for key, served_count in counts.items()]
    return sorted(rows, key=lambda row: (-row.served_count, row.name))
