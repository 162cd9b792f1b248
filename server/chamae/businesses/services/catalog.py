"""The business's short named lists: services and service points."""

from typing import Any, TypeVar
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from chamae.businesses.models import Business, Service, ServicePoint
from chamae.businesses.services.settings import lock_business
from chamae.core.changes import publish_change
from chamae.core.errors import ConflictError, FieldError

CatalogItemT = TypeVar("CatalogItemT", Service, ServicePoint)

MAX_ITEM_COUNT = 200


def filter_active_items(model: type[CatalogItemT], business: Business) -> QuerySet[CatalogItemT]:
    return model.objects.filter_active().filter(business=business)


def get_active_item(model: type[CatalogItemT], business: Business, item_id: UUID) -> CatalogItemT:
    return get_object_or_404(filter_active_items(model, business), id=item_id)


def check_name_is_free(siblings: QuerySet[Any], name: str) -> None:
    if siblings.filter(name__iexact=name).exists():
        raise FieldError("name", "name_taken", "Another item of this list has this name.")


@transaction.atomic
def create_item(
    *, model: type[CatalogItemT], business: Business, name: str, **fields: Any
) -> CatalogItemT:
    lock_business(business)
    items = filter_active_items(model, business)
    if items.count() >= MAX_ITEM_COUNT:
        raise ConflictError("limit_reached", f"A list holds at most {MAX_ITEM_COUNT} items.")
    check_name_is_free(items, name)
    item = model.objects.create(business=business, name=name, **fields)
    publish_change(business.id)
    return item


@transaction.atomic
def update_item(
    *, model: type[CatalogItemT], business: Business, item_id: UUID, **changes: Any
) -> CatalogItemT:
    lock_business(business)
    items = filter_active_items(model, business)
    item = get_object_or_404(items, id=item_id)
    if "name" in changes:
        check_name_is_free(items.exclude(id=item_id), changes["name"])
    item.save_changes(**changes)
    publish_change(business.id)
    return item


def archive_service(*, business: Business, service_id: UUID) -> None:
    update_item(model=Service, business=business, item_id=service_id, archived_at=timezone.now())


@transaction.atomic
def archive_service_point(*, business: Business, service_point_id: UUID) -> None:
    update_item(
        model=ServicePoint, business=business, item_id=service_point_id, archived_at=timezone.now()
    )
    if not filter_active_items(ServicePoint, business).exists():
        raise ConflictError("last_service_point", "A business needs at least one service point.")
