from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from chamae.businesses.access import ALL_STAFF, OWNER_ONLY, StaffView
from chamae.businesses.models import Service, ServicePoint
from chamae.businesses.serializers import ServicePointSerializer, ServiceSerializer
from chamae.businesses.services import catalog
from chamae.core.idempotency import idempotent
from chamae.core.views import parse_body


class CatalogView(StaffView):
    model: Any
    serializer_class: type[Serializer[Any]]

    def render_item(self, item_id: UUID) -> Any:
        return self.serializer_class(self.model.objects.get(id=item_id)).data


class CatalogListView(CatalogView):
    roles_by_method = {"GET": ALL_STAFF, "POST": OWNER_ONLY}

    def get(self, request: Request) -> Response:
        items = catalog.filter_active_items(self.model, self.business)
        return Response(self.serializer_class(items, many=True).data)

    @idempotent(CatalogView.render_item)
    def post(self, request: Request) -> Response:
        """Errors: name_taken, limit_reached."""
        body = parse_body(request, self.serializer_class)
        item = catalog.create_item(model=self.model, business=self.business, **body)
        return Response(self.serializer_class(item).data, status=status.HTTP_201_CREATED)


class CatalogItemView(CatalogView):
    roles_by_method = {"PATCH": OWNER_ONLY, "DELETE": OWNER_ONLY}

    @idempotent(CatalogView.render_item)
    def patch(self, request: Request, item_id: UUID) -> Response:
        """Error: name_taken."""
        changes = parse_body(request, self.serializer_class)
        item = catalog.update_item(
            model=self.model, business=self.business, item_id=item_id, **changes
        )
        return Response(self.serializer_class(item).data)


@extend_schema_view(
    get=extend_schema(responses=ServiceSerializer(many=True)),
    post=extend_schema(responses={201: ServiceSerializer}),
)
class ServiceListView(CatalogListView):
    model = Service
    serializer_class = ServiceSerializer


class ServiceView(CatalogItemView):
    model = Service
    serializer_class = ServiceSerializer

    @idempotent()
    def delete(self, request: Request, item_id: UUID) -> Response:
        catalog.archive_service(business=self.business, service_id=item_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


@extend_schema_view(
    get=extend_schema(responses=ServicePointSerializer(many=True)),
    post=extend_schema(responses={201: ServicePointSerializer}),
)
class ServicePointListView(CatalogListView):
    model = ServicePoint
    serializer_class = ServicePointSerializer


class ServicePointView(CatalogItemView):
    model = ServicePoint
    serializer_class = ServicePointSerializer

    @idempotent()
    def delete(self, request: Request, item_id: UUID) -> Response:
        """Error: last_service_point."""
        catalog.archive_service_point(business=self.business, service_point_id=item_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
