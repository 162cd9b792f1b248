"""Loads everything that a business's live screens show, once per version."""

from dataclasses import dataclass
from datetime import date, datetime
from functools import lru_cache
from threading import RLock
from uuid import UUID

from django.db.models import QuerySet, prefetch_related_objects
from django.http import Http404
from django.utils import timezone
from django.utils.functional import cached_property

from chamae.appointments.models import Appointment
from chamae.appointments.selectors import get_day_bounds, list_board_appointments
from chamae.appointments.services.tickets import is_ticket_due, issue_due_tickets
from chamae.board.bookings import list_upcoming_bookings
from chamae.board.estimates import load_wait_estimates
from chamae.board.recent_events import RecentEvent, list_recent_events
from chamae.businesses.availability import (
    Availability,
    AvailabilityStatus,
    get_business_availability,
)
from chamae.businesses.models import Business, ServicePoint
from chamae.businesses.schedule import get_day_key, get_last_closed_day_key
from chamae.businesses.selectors import get_business, list_service_points
from chamae.core.changes import get_change_version
from chamae.core.compiled_queries import compile_model_query
from chamae.queues.call_order import sort_by_call_order
from chamae.queues.models import OPEN_STATES, Queue, Ticket, TicketSource, TicketState
from chamae.queues.selectors import get_queue_availability, list_active_queues
from chamae.queues.services.day_close import expire_business_tickets
from chamae.queues.wait_estimate.estimator import WaitRange


@dataclass
class QueueState:
    queue: Queue
    availability: Availability
    # Called and in-service tickets, latest call first.
    active_tickets: list[Ticket]
    # In call order, with `position` and `estimate` set.
    waiting_tickets: list[Ticket]
    # The wait of somebody who joins now.
    estimate: WaitRange | None = None

    @property
    def tickets(self) -> list[Ticket]:
        return self.active_tickets + self.waiting_tickets

    @property
    def waiting_count(self) -> int:
        return len(self.waiting_tickets)


@dataclass(eq=False)
class BoardState:
    """Shared between requests and threads, so callers must not modify it."""

    version: int
    server_time: datetime
    day_key: date
    business: Business
    availability: Availability
    queues: list[QueueState]

    @cached_property
    def service_points(self) -> list[ServicePoint]:
        return list_service_points(self.business)

    @cached_property
    def recent_events(self) -> list[RecentEvent]:
        return list_recent_events(self.business, max_sequence=self.version)

    @cached_property
    def today_appointments(self) -> list[Appointment]:
        """Uncancelled ones, by start time. With the agenda off: none, and no query."""
        if not self.business.agenda_enabled:
            return []
        return list_board_appointments(self.business, *get_day_bounds(self.business, self.day_key))

    @property
    def only_queue(self) -> QueueState:
        """The queue of a state that was narrowed to one."""
        [queue_state] = self.queues
        return queue_state

    def get_queue_state(self, queue_id: UUID) -> QueueState:
        for queue_state in self.queues:
            if queue_state.queue.id == queue_id:
                return queue_state
        raise Http404(f"The business has no queue {queue_id}.")


def get_board_state(business_id: UUID) -> BoardState:
    """Return the current state. Don't call it in a write: a rollback would leave it cached."""
    # Time changes the state too, so an entry is reused only within one second.
    current_second = int(timezone.now().timestamp())
    version = get_change_version(business_id)
    with get_board_lock(business_id):
        return _load_board_state(business_id, version, current_second)


@lru_cache(maxsize=1024)
def get_board_lock(business_id: UUID) -> RLock:
    """Threads that miss a cache together hold this in turn, so only the first does the work."""
    return RLock()


@lru_cache(maxsize=32)
def _load_board_state(business_id: UUID, version: int, current_second: int) -> BoardState:
    # `version` was read first, so the rows below are at least as new as it says.
    business = get_business(business_id)
    now = timezone.now()
    queues = list_active_queues(business)
    open_tickets = _list_open_tickets(queues)
    last_closed_day_key = get_last_closed_day_key(business, now)
    has_leftover_ticket = any(ticket.day_key <= last_closed_day_key for ticket in open_tickets)
    if has_leftover_ticket and expire_business_tickets(business=business):
        return get_board_state(business_id)

    availability = get_business_availability(business, now)
    tickets_by_queue_id: dict[UUID, list[Ticket]] = {queue.id: [] for queue in queues}
    for ticket in open_tickets:
        tickets_by_queue_id[ticket.queue_id].append(ticket)
    for queue in queues:
        queue.business = business
    board = BoardState(
        version=version,
        server_time=now,
        day_key=get_day_key(business, now),
        business=business,
        availability=availability,
        queues=[
            _build_queue_state(queue, tickets_by_queue_id[queue.id], availability, now)
            for queue in queues
        ],
    )
    has_due_booking = any(is_ticket_due(booking, now) for booking in board.today_appointments)
    if has_due_booking and issue_due_tickets(business=business):
        return get_board_state(business_id)
    _set_estimates(board)
    return board


@compile_model_query(Ticket, "service_point")
def _list_open_tickets_by_queue_id(*queue_ids: UUID) -> QuerySet[Ticket]:
    # `queue_id__in` would try to convert each placeholder to a UUID.
    return Ticket.objects.filter(queue__id__in=queue_ids, state__in=OPEN_STATES)


def _list_open_tickets(queues: list[Queue]) -> list[Ticket]:
    tickets = _list_open_tickets_by_queue_id(*(queue.id for queue in queues)) if queues else []
    # Few tickets have an appointment, and a join would add its columns to every row.
    booking_tickets = [ticket for ticket in tickets if ticket.source == TicketSource.BOOKING]
    prefetch_related_objects(booking_tickets, "appointment")
    return tickets


def _set_estimates(board: BoardState) -> None:
    waiting_tickets = [ticket for state in board.queues for ticket in state.waiting_tickets]
    # The bookings of a blocked day get no ticket.
    is_blocked = board.availability.status == AvailabilityStatus.DAY_BLOCKED
    estimates = load_wait_estimates(
        business=board.business,
        now=board.server_time,
        queue_ids=[state.queue.id for state in board.queues],
        service_point_ids={service_point.id for service_point in board.service_points},
        waiting_tickets=waiting_tickets,
        upcoming_bookings=[] if is_blocked else list_upcoming_bookings(board.today_appointments),
    )
    for state in board.queues:
        state.estimate = estimates.by_queue_id.get(state.queue.id)
    for ticket in waiting_tickets:
        ticket.estimate = estimates.by_ticket_id.get(ticket.id)


def _build_queue_state(
    queue: Queue, open_tickets: list[Ticket], business_availability: Availability, now: datetime
) -> QueueState:
    waiting_tickets = sort_by_call_order(
        (ticket for ticket in open_tickets if ticket.state == TicketState.WAITING), now
    )
    for ticket in open_tickets:
        ticket.queue = queue
    for position, ticket in enumerate(waiting_tickets):
        ticket.position = position
    active_tickets = [ticket for ticket in open_tickets if ticket.state != TicketState.WAITING]
    active_tickets.sort(key=lambda ticket: ticket.called_at or now, reverse=True)
    return QueueState(
        queue=queue,
        availability=get_queue_availability(business_availability, queue, len(waiting_tickets)),
        active_tickets=active_tickets,
        waiting_tickets=waiting_tickets,
    )
