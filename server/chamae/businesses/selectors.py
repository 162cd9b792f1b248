"""The reads of a business's settings that a board or a call needs."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from chamae.businesses.models import Business, Service, ServicePoint
from chamae.businesses.services.catalog import filter_active_items
from chamae.core.compiled_queries import compile_model_query, compile_row_query, get_first_or_404


def get_business(business_id: UUID) -> Business:
    return get_first_or_404(_list_businesses(business_id))


def get_service_point(business: Business, service_point_id: UUID) -> ServicePoint:
    return get_first_or_404(_list_matching_service_points(business, service_point_id))


@compile_model_query(ServicePoint)
def list_service_points(business: Business) -> QuerySet[ServicePoint]:
    return filter_active_items(ServicePoint, business)


def list_service_durations(business: Business) -> list[int]:
    return [duration_min for (duration_min,) in _list_duration_rows(business)]


@compile_model_query(Business)
def _list_businesses(business_id: UUID) -> QuerySet[Business]:
    return Business.objects.filter(id=business_id)


@compile_model_query(ServicePoint)
def _list_matching_service_points(
    business: Business, service_point_id: UUID
) -> QuerySet[ServicePoint]:
    return filter_active_items(ServicePoint, business).filter(id=service_point_id)


@compile_row_query
def _list_duration_rows(business: Business) -> QuerySet[Service, Any]:
    return filter_active_items(Service, business).values_list("duration_min")
