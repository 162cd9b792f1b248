from typing import Any
from uuid import UUID

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.businesses.access import ALL_STAFF, OWNER_ONLY, StaffView
from chamae.businesses.models import Business
from chamae.businesses.serializers import (
    BusinessDetailSerializer,
    BusinessUpdateSerializer,
    SubscriptionReportSerializer,
    SubscriptionSerializer,
)
from chamae.businesses.services.settings import store_subscription_report, update_business
from chamae.core.idempotency import idempotent
from chamae.core.views import ApiView, parse_body


def render_business(view: ApiView, business_id: UUID) -> Any:
    return BusinessDetailSerializer(Business.objects.get(id=business_id)).data


def render_subscription(view: StaffView, resource_id: UUID) -> Any:
    return SubscriptionSerializer(Business.objects.get(id=view.business.id)).data


class BusinessView(StaffView):
    roles_by_method = {"GET": ALL_STAFF, "PATCH": OWNER_ONLY}

    @extend_schema(responses=BusinessDetailSerializer)
    def get(self, request: Request) -> Response:
        return Response(BusinessDetailSerializer(self.business).data)

    @extend_schema(request=BusinessUpdateSerializer, responses=BusinessDetailSerializer)
    @idempotent(render_business)
    def patch(self, request: Request) -> Response:
        """Errors: invalid_timezone, lunch_incomplete, lunch_outside_hours, overlapping_hours."""
        update_business(business=self.business, **parse_body(request, BusinessUpdateSerializer))
        return Response(BusinessDetailSerializer(self.business).data)


class SubscriptionView(StaffView):
    roles_by_method = {"POST": OWNER_ONLY}

    @extend_schema(request=SubscriptionReportSerializer, responses=SubscriptionSerializer)
    @idempotent(render_subscription)
    def post(self, request: Request) -> Response:
        """Store the app store's report. In production it answers 403 reports_not_accepted."""
        if not settings.ACCEPT_SUBSCRIPTION_REPORTS:
            raise PermissionDenied(
                "This server accepts no subscription reports.", "reports_not_accepted"
            )
        report = parse_body(request, SubscriptionReportSerializer)
        store_subscription_report(business=self.business, **report)
        return Response(SubscriptionSerializer(self.business).data)
