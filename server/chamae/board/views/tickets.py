from collections.abc import Callable
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.board.bookings import call_next_customer
from chamae.board.serializers.tickets import (
    CallNextSerializer,
    TicketActionSerializer,
    TicketCallSerializer,
    TicketCorrectionSerializer,
    TicketCreateSerializer,
    TicketSerializer,
)
from chamae.board.state import get_board_state
from chamae.businesses.access import ALL_STAFF, StaffView
from chamae.core.idempotency import idempotent
from chamae.core.serializers import serialize_instance
from chamae.core.views import parse_body
from chamae.queues.models import Ticket, TicketSource
from chamae.queues.selectors import load_position
from chamae.queues.services import transitions
from chamae.queues.services.joining import join_queue


def serialize_ticket(ticket: Ticket) -> Any:
    return serialize_instance(TicketSerializer, load_position(ticket))


def render_ticket(view: StaffView, ticket_id: UUID) -> Any:
    return serialize_ticket(Ticket.objects.get(id=ticket_id, queue__business=view.business))


class TicketListView(StaffView):
    roles_by_method = {"GET": ALL_STAFF, "POST": ALL_STAFF}

    @extend_schema(responses=TicketSerializer(many=True))
    def get(self, request: Request, queue_id: UUID) -> Response:
        """List called and in-service tickets, then waiting ones in call order."""
        queue_state = get_board_state(self.business.id).get_queue_state(queue_id)
        return Response(TicketSerializer(queue_state.tickets, many=True).data)

    @extend_schema(request=TicketCreateSerializer, responses={201: TicketSerializer})
    @idempotent(render_ticket)
    def post(self, request: Request, queue_id: UUID) -> Response:
        """Errors: day_blocked, queue_full, joined_on_earlier_day, duplicate_id."""
        ticket = join_queue(
            business=self.business,
            queue_id=queue_id,
            source=TicketSource.COUNTER,
            **parse_body(request, TicketCreateSerializer),
        )
        return Response(serialize_ticket(ticket), status=status.HTTP_201_CREATED)


class CallNextView(StaffView):
    roles_by_method = {"POST": ALL_STAFF}

    @extend_schema(request=CallNextSerializer, responses=TicketSerializer)
    @idempotent(render_ticket)
    def post(self, request: Request, queue_id: UUID) -> Response:
        """Error: queue_empty."""
        body = parse_body(request, CallNextSerializer)
        ticket = call_next_customer(member=self.member, queue_id=queue_id, **body)
        return Response(serialize_ticket(ticket))


class TicketView(StaffView):
    roles_by_method = {"PATCH": ALL_STAFF}

    @extend_schema(request=TicketCorrectionSerializer, responses=TicketSerializer)
    @idempotent(render_ticket)
    def patch(self, request: Request, ticket_id: UUID) -> Response:
        """Correct an open ticket. Errors: invalid_transition, version_conflict."""
        body = parse_body(request, TicketCorrectionSerializer)
        ticket = transitions.correct_ticket(business=self.business, ticket_id=ticket_id, **body)
        return Response(serialize_ticket(ticket))


class TicketCallView(StaffView):
    roles_by_method = {"POST": ALL_STAFF}

    @extend_schema(request=TicketCallSerializer, responses=TicketSerializer)
    @idempotent(render_ticket)
    def post(self, request: Request, ticket_id: UUID) -> Response:
        """Call a waiting ticket out of order. Errors: invalid_transition, version_conflict."""
        body = parse_body(request, TicketCallSerializer)
        ticket = transitions.call_ticket(member=self.member, ticket_id=ticket_id, **body)
        return Response(serialize_ticket(ticket))


class TicketActionView(StaffView):
    """Runs the `transition` that the URL configuration passes to `as_view`."""

    roles_by_method = {"POST": ALL_STAFF}
    transition: Callable[..., Ticket] | None = None

    @extend_schema(request=TicketActionSerializer, responses=TicketSerializer)
    @idempotent(render_ticket)
    def post(self, request: Request, ticket_id: UUID) -> Response:
        """Errors: invalid_transition, version_conflict."""
        assert self.transition is not None
        body = parse_body(request, TicketActionSerializer)
        ticket = self.transition(business=self.business, ticket_id=ticket_id, **body)
        return Response(serialize_ticket(ticket))
