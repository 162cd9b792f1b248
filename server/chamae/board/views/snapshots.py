from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse, StreamingHttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema, extend_schema_view
from rest_framework.exceptions import NotAuthenticated
from rest_framework.permissions import AllowAny
from rest_framework.request import Request

from chamae.accounts.authentication import BearerAuthentication
from chamae.accounts.models import DeviceToken
from chamae.board.serializers.displays import StationSnapshotSerializer, TvSnapshotSerializer
from chamae.board.serializers.snapshots import PublicSnapshotSerializer, StaffSnapshotSerializer
from chamae.board.snapshots import Audience, AudienceKind, encode_snapshot
from chamae.board.state import get_board_state
from chamae.board.streams.grants import GRANT_HEADER_NAME, StreamGrant, format_grant
from chamae.businesses.access import ALL_STAFF, StaffView, require_member
from chamae.businesses.models import Business
from chamae.businesses.subscription import require_subscription
from chamae.core.compiled_queries import compile_model_query, get_first_or_404
from chamae.core.throttles import PublicReadThrottle
from chamae.core.views import ApiView
from chamae.displays.authentication import DisplayAuthentication
from chamae.displays.models import Display
from chamae.queues.models import Queue
from chamae.queues.selectors import filter_active_queues


class BoardView(StaffView):
    roles_by_method = {"GET": ALL_STAFF}

    @extend_schema(responses=StaffSnapshotSerializer)
    def get(self, request: Request) -> HttpResponse:
        """Return the snapshot that the staff stream would send now."""
        snapshot = encode_snapshot(get_board_state(self.business.id), Audience(AudienceKind.STAFF))
        return HttpResponse(snapshot, content_type="application/json")


@extend_schema_view(
    get=extend_schema(
        responses={
            (200, "text/event-stream"): PolymorphicProxySerializer(
                "StreamSnapshot",
                [
                    StaffSnapshotSerializer,
                    PublicSnapshotSerializer,
                    TvSnapshotSerializer,
                    StationSnapshotSerializer,
                ],
                resource_type_field_name=None,
            )
        }
    )
)
class EventStreamView(ApiView):
    authentication_classes = [DisplayAuthentication, BearerAuthentication]
    permission_classes = [AllowAny]
    throttle_classes = [PublicReadThrottle]

    def get(self, request: Request, queue_id: UUID | None = None) -> StreamingHttpResponse:
        """Stream `snapshot` events, and a `heartbeat` event after 15 s of silence.

        The credential selects the snapshot. The stream ends when the credential is revoked, the
        queue is deleted or the subscription ends; the reconnect then gets 401, 404 or 402.
        """
        # `relay_stream` removes the grant's header and sends the body.
        grant = _authorize_stream(request, queue_id)
        return StreamingHttpResponse(
            content_type="text/event-stream",
            headers={GRANT_HEADER_NAME: format_grant(grant), "X-Accel-Buffering": "no"},
        )


def _authorize_stream(request: Request, queue_id: UUID | None) -> StreamGrant:
    if isinstance(request.auth, DeviceToken):
        business = require_member(request.auth.user).business
        return _create_grant(business, Audience(AudienceKind.STAFF, queue_id), request.auth.key)
    if isinstance(request.auth, Display):
        display = request.auth
        require_subscription(display.business)
        audience = Audience(AudienceKind(display.kind), queue_id)
        return _create_grant(display.business, audience, display.token_digest)
    if queue_id is None:
        raise NotAuthenticated
    queue = get_first_or_404(_list_queues(queue_id))
    require_subscription(queue.business)
    return StreamGrant(queue.business_id, Audience(AudienceKind.CUSTOMER, queue_id))


@compile_model_query(Queue, "business")
def _list_queues(queue_id: UUID) -> QuerySet[Queue]:
    return Queue.objects.filter_active().filter(id=queue_id)


def _create_grant(business: Business, audience: Audience, token_digest: str) -> StreamGrant:
    if audience.queue_id:
        get_object_or_404(filter_active_queues(business), id=audience.queue_id)
    return StreamGrant(business.id, audience, token_digest)
