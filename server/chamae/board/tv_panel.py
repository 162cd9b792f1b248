"""Selects from a board state what the TV shows."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet
from django.utils.functional import cached_property

from chamae.appointments.models import Appointment
from chamae.board.recent_events import RecentEvent
from chamae.board.state import BoardState, QueueState
from chamae.businesses.models import Business
from chamae.core.compiled_queries import compile_model_query
from chamae.queues.call_order import CallRank, get_call_rank
from chamae.queues.models import OPEN_STATES, EventType, Ticket, TicketEvent, TicketState

CALL_EVENT_TYPES = [EventType.CALL, EventType.RECALL]
NEXT_TICKET_COUNT = 5
RECENT_CALL_COUNT = 3
BOOKING_COUNT = 3
# More than the calls shown, because one ticket can be called several times.
SCANNED_CALL_EVENT_COUNT = 30


@dataclass
class TvPanel:
    board: BoardState

    @property
    def current_call(self) -> Ticket | None:
        """The latest ticket that is being called, or else the latest one in service."""
        for state in (TicketState.CALLED, TicketState.IN_SERVICE):
            for ticket in self._called_tickets:
                if ticket.state == state:
                    return ticket
        return None

    @property
    def recent_calls(self) -> list[Ticket]:
        current_call = self.current_call
        other_calls = [ticket for ticket in self._called_tickets if ticket != current_call]
        return other_calls[:RECENT_CALL_COUNT]

    @property
    def call_events(self) -> list[RecentEvent]:
        """The calls to announce. One that was undone or skipped since is left out."""
        called_ids = {ticket.id for ticket in self._called_tickets}
        return [
            event
            for event in self.board.recent_events
            if event.type in CALL_EVENT_TYPES and event.ticket_id in called_ids
        ]

    @property
    def bookings(self) -> list[Appointment]:
        """Today's next bookings that have not been called."""
        return [
            appointment
            for appointment in self.board.today_appointments
            if appointment.queue_id in self._queue_ids
            and (
                appointment.ticket.state == TicketState.WAITING
                if appointment.ticket
                else self.board.server_time < appointment.end
            )
        ][:BOOKING_COUNT]

    def list_next_tickets(self, queue_state: QueueState) -> list[Ticket]:
        """Leave out the bookings that Call next would not take yet."""
        return [
            ticket
            for ticket in queue_state.waiting_tickets[:NEXT_TICKET_COUNT]
            if get_call_rank(ticket, self.board.server_time) is not CallRank.ABSENT_BOOKING
        ]

    @cached_property
    def _queue_ids(self) -> set[UUID]:
        return {queue_state.queue.id for queue_state in self.board.queues}

    @cached_property
    def _called_tickets(self) -> list[Ticket]:
        """Today's called tickets, latest call or recall first."""
        latest_events = _list_call_events(self.board.business)
        return [
            ticket
            for ticket in dict.fromkeys(event.ticket for event in latest_events)
            if ticket
            and ticket.queue_id in self._queue_ids
            and ticket.called_at
            and ticket.state != TicketState.WAITING
            and (ticket.day_key == self.board.day_key or ticket.state in OPEN_STATES)
        ]


@compile_model_query(TicketEvent, "ticket__queue", "ticket__service_point")
def _list_call_events(business: Business) -> QuerySet[TicketEvent]:
    events = TicketEvent.objects.filter(business=business, type__in=CALL_EVENT_TYPES)
    return events.order_by("-sequence")[:SCANNED_CALL_EVENT_COUNT]
