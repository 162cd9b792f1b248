from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from chamae.board.poster import render_poster
from chamae.board.serializers.poster import PosterQuerySerializer
from chamae.businesses.access import ALL_STAFF, StaffView
from chamae.businesses.subscription import require_subscription
from chamae.core.views import parse_query
from chamae.queues.selectors import filter_active_queues


class PosterView(StaffView):
    roles_by_method = {"GET": ALL_STAFF}

    @extend_schema(parameters=[PosterQuerySerializer], responses={(200, "application/pdf"): bytes})
    def get(self, request: Request, queue_id: UUID) -> HttpResponse:
        """An A4 poster with the queue's QR code. Error: subscription_expired."""
        query = parse_query(request, PosterQuerySerializer)
        queue = get_object_or_404(filter_active_queues(self.business), id=queue_id)
        require_subscription(self.business)
        poster = render_poster(business=self.business, queue=queue, **query)
        return HttpResponse(poster, content_type="application/pdf")
