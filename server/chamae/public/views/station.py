from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.exceptions import NotAuthenticated, PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.businesses.subscription import require_subscription
from chamae.core.fields import NameField
from chamae.core.idempotency import idempotent
from chamae.core.throttles import PublicWriteThrottle
from chamae.core.views import ApiView, parse_body
from chamae.displays.authentication import DisplayAuthentication
from chamae.displays.models import Display, DisplayKind
from chamae.queues.models import Ticket, TicketSource
from chamae.queues.selectors import load_position
from chamae.queues.services.joining import join_queue


class StationJoinSerializer(serializers.Serializer[Any]):
    queue_id = serializers.UUIDField()
    name = NameField()
    priority = serializers.BooleanField(required=False)


# A station is shared, so it gets no `notify_token`, which is the customer's credential.
class StationTicketSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    code = serializers.CharField()
    queue_name = serializers.CharField(source="queue.name")
    position = serializers.IntegerField(allow_null=True)


def render_station_ticket(view: "StationJoinView", ticket_id: UUID) -> Any:
    ticket = Ticket.objects.get(queue__business=view.station.business, id=ticket_id)
    return StationTicketSerializer(load_position(ticket)).data


class StationJoinView(ApiView):
    authentication_classes = [DisplayAuthentication]
    throttle_classes = [PublicWriteThrottle]

    station: Display

    def check_permissions(self, request: Request) -> None:
        if not isinstance(request.auth, Display):
            raise NotAuthenticated
        require_subscription(request.auth.business)
        if request.auth.kind != DisplayKind.STATION:
            raise PermissionDenied("Only a station's token issues tickets.")
        self.station = request.auth

    def get_idempotency_scope_id(self) -> UUID:
        return self.station.id

    @extend_schema(request=StationJoinSerializer, responses={201: StationTicketSerializer})
    @idempotent(render_station_ticket)
    def post(self, request: Request) -> Response:
        """Errors: day_blocked, outside_opening_hours, queue_paused, queue_full."""
        ticket = join_queue(
            business=self.station.business,
            source=TicketSource.STATION,
            **parse_body(request, StationJoinSerializer),
        )
        return Response(StationTicketSerializer(ticket).data, status=status.HTTP_201_CREATED)
