from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.appointments.selectors import list_blocked_day_details
from chamae.appointments.serializers import BlockedDateSerializer, BlockedDaySerializer
from chamae.appointments.services.blocked_days import (
    block_day,
    filter_upcoming_blocked_days,
    unblock_day,
)
from chamae.businesses.access import ALL_STAFF, OWNER_ONLY, StaffView
from chamae.core.idempotency import idempotent
from chamae.core.views import parse_body


def render_blocked_day(view: StaffView, blocked_day_id: UUID) -> Any:
    blocked_day = get_object_or_404(view.business.blocked_days, id=blocked_day_id)
    [details] = list_blocked_day_details(view.business, [blocked_day])
    return BlockedDaySerializer(details).data


class BlockedDayListView(StaffView):
    roles_by_method = {"GET": ALL_STAFF, "POST": OWNER_ONLY}

    @extend_schema(responses=BlockedDaySerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the blocked days from today on."""
        blocked_days = list(filter_upcoming_blocked_days(self.business))
        details = list_blocked_day_details(self.business, blocked_days)
        return Response(BlockedDaySerializer(details, many=True).data)

    @extend_schema(request=BlockedDateSerializer, responses={201: BlockedDaySerializer})
    @idempotent(render_blocked_day)
    def post(self, request: Request) -> Response:
        """Refuse new tickets and bookings on the date. Errors: date_in_past, limit_reached."""
        body = parse_body(request, BlockedDateSerializer)
        blocked_day = block_day(
            business=self.business, day_key=body["date"], reason=body.get("reason")
        )
        return Response(render_blocked_day(self, blocked_day.id), status=status.HTTP_201_CREATED)


class BlockedDayView(StaffView):
    roles_by_method = {"DELETE": OWNER_ONLY}

    @extend_schema(responses={204: None})
    @idempotent()
    def delete(self, request: Request, blocked_day_id: UUID) -> Response:
        unblock_day(business=self.business, blocked_day_id=blocked_day_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
