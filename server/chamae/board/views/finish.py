from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.board.finishing import finish_ticket
from chamae.board.serializers.finish import TicketFinishSerializer
from chamae.board.serializers.tickets import TicketSerializer
from chamae.board.views.tickets import render_ticket, serialize_ticket
from chamae.businesses.access import ALL_STAFF, StaffView
from chamae.core.idempotency import idempotent
from chamae.core.views import parse_body


class TicketFinishView(StaffView):
    roles_by_method = {"POST": ALL_STAFF}

    @extend_schema(request=TicketFinishSerializer, responses=TicketSerializer)
    @idempotent(render_ticket)
    def post(self, request: Request, ticket_id: UUID) -> Response:
        """Errors: invalid_transition, version_conflict, register_not_open."""
        body = parse_body(request, TicketFinishSerializer)
        ticket = finish_ticket(member=self.member, ticket_id=ticket_id, **body)
        return Response(serialize_ticket(ticket))
