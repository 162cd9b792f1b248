from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.board.bookings import archive_unbooked_queue
from chamae.board.serializers.queues import (
    QueueOrderSerializer,
    QueuePauseSerializer,
    QueueSerializer,
)
from chamae.businesses.access import ALL_STAFF, OWNER_ONLY, StaffView
from chamae.core.idempotency import idempotent
from chamae.core.views import parse_body
from chamae.queues.selectors import filter_active_queues
from chamae.queues.services import queues as queue_services


def render_queue(view: StaffView, queue_id: UUID) -> Any:
    return QueueSerializer(view.business.queues.get(id=queue_id)).data


class QueueListView(StaffView):
    roles_by_method = {"GET": ALL_STAFF, "POST": OWNER_ONLY}

    @extend_schema(responses=QueueSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(QueueSerializer(filter_active_queues(self.business), many=True).data)

    @extend_schema(request=QueueSerializer, responses={201: QueueSerializer})
    @idempotent(render_queue)
    def post(self, request: Request) -> Response:
        """Errors: name_taken, limit_reached."""
        body = parse_body(request, QueueSerializer)
        queue = queue_services.create_queue(business=self.business, **body)
        return Response(QueueSerializer(queue).data, status=status.HTTP_201_CREATED)


class QueueView(StaffView):
    roles_by_method = {"PATCH": OWNER_ONLY, "DELETE": OWNER_ONLY}

    @extend_schema(request=QueueSerializer, responses=QueueSerializer)
    @idempotent(render_queue)
    def patch(self, request: Request, queue_id: UUID) -> Response:
        """Error: name_taken."""
        changes = parse_body(request, QueueSerializer)
        queue = queue_services.update_queue(business=self.business, queue_id=queue_id, **changes)
        return Response(QueueSerializer(queue).data)

    @extend_schema(responses={204: None})
    @idempotent()
    def delete(self, request: Request, queue_id: UUID) -> Response:
        """Archive the queue. Errors: queue_has_open_tickets, queue_has_bookings."""
        archive_unbooked_queue(business=self.business, queue_id=queue_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class QueuePauseView(StaffView):
    roles_by_method = {"POST": ALL_STAFF}

    @extend_schema(request=QueuePauseSerializer, responses=QueueSerializer)
    @idempotent(render_queue)
    def post(self, request: Request, queue_id: UUID) -> Response:
        """Pause or resume joins by link and station. The counter can still add tickets."""
        changes = parse_body(request, QueuePauseSerializer)
        queue = queue_services.update_queue(business=self.business, queue_id=queue_id, **changes)
        return Response(QueueSerializer(queue).data)


class QueueOrderView(StaffView):
    roles_by_method = {"POST": OWNER_ONLY}

    @extend_schema(request=QueueOrderSerializer, responses={204: None})
    @idempotent()
    def post(self, request: Request) -> Response:
        """Error: queue_list_changed."""
        body = parse_body(request, QueueOrderSerializer)
        queue_services.reorder_queues(business=self.business, **body)
        return Response(status=status.HTTP_204_NO_CONTENT)
