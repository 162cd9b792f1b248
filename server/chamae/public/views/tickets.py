from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.board.serializers.snapshots import PublicQueueSerializer
from chamae.board.serializers.tickets import JoinSerializer
from chamae.board.state import get_board_state
from chamae.core.idempotency import idempotent
from chamae.core.views import parse_body
from chamae.public.access import PublicQueueView, PublicTicketView
from chamae.public.serializers import JoinedTicketSerializer, OwnTicketSerializer
from chamae.queues.models import TicketSource
from chamae.queues.selectors import load_position
from chamae.queues.services.joining import join_queue
from chamae.queues.services.transitions import mark_gave_up


def render_joined_ticket(view: PublicQueueView, ticket_id: UUID) -> Any:
    return JoinedTicketSerializer(load_position(view.queue.tickets.get(id=ticket_id))).data


def render_own_ticket(view: PublicTicketView, ticket_id: UUID) -> Any:
    """Serialize the ticket from the board while it is open, and from its row afterwards."""
    queue_state = get_board_state(view.queue.business_id).get_queue_state(view.queue.id)
    for open_ticket in queue_state.tickets:
        if open_ticket.id == ticket_id:
            return OwnTicketSerializer(open_ticket).data
    return OwnTicketSerializer(view.queue.tickets.get(id=ticket_id)).data


class QueueDetailView(PublicQueueView):
    @extend_schema(responses=PublicQueueSerializer)
    def get(self, request: Request, slug: str) -> Response:
        queue_state = get_board_state(self.queue.business_id).get_queue_state(self.queue.id)
        return Response(PublicQueueSerializer(queue_state).data)


class JoinView(PublicQueueView):
    @extend_schema(request=JoinSerializer, responses={201: JoinedTicketSerializer})
    @idempotent(render_joined_ticket)
    def post(self, request: Request, slug: str) -> Response:
        """Errors: day_blocked, outside_opening_hours, queue_paused, queue_full.

        The queue's `availability` gives the next opening time.
        """
        ticket = join_queue(
            business=self.queue.business,
            queue_id=self.queue.id,
            source=TicketSource.WEB,
            **parse_body(request, JoinSerializer),
        )
        return Response(JoinedTicketSerializer(ticket).data, status=status.HTTP_201_CREATED)


class OwnTicketView(PublicTicketView):
    @extend_schema(responses=OwnTicketSerializer)
    def get(self, request: Request, notify_token: str) -> Response:
        return Response(render_own_ticket(self, self.ticket.id))

    @extend_schema(responses={200: OwnTicketSerializer})
    @idempotent(render_own_ticket)
    def delete(self, request: Request, notify_token: str) -> Response:
        """Leave the queue. Error: invalid_transition."""
        ticket = mark_gave_up(business=self.queue.business, ticket_id=self.ticket.id)
        return Response(OwnTicketSerializer(ticket).data)
