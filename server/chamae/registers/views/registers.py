from typing import Any
from uuid import UUID

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.businesses.access import ALL_STAFF, OWNER_ONLY, StaffView
from chamae.businesses.models import Role
from chamae.core.idempotency import idempotent
from chamae.core.pagination import StrictCursorPagination
from chamae.core.views import parse_body, parse_query
from chamae.registers import selectors
from chamae.registers.models import PixAccount, RegisterState
from chamae.registers.serializers import (
    RegisterCloseSerializer,
    RegisterCorrectionSerializer,
    RegisterHistoryQuerySerializer,
    RegisterOpenSerializer,
    RegisterReferenceSerializer,
    RegisterSerializer,
    RegisterStatusSerializer,
    RegisterSummarySerializer,
)
from chamae.registers.services import registers

OPENED_REGISTER_SCHEMA = PolymorphicProxySerializer(
    "OpenedRegister", [RegisterSerializer, RegisterReferenceSerializer], None
)


def render_register(view: StaffView, register_id: UUID) -> Any:
    if view.member.role != Role.OWNER:
        return RegisterReferenceSerializer(view.business.registers.get(id=register_id)).data
    return RegisterSerializer(selectors.get_register_detail(view.business, register_id)).data


class CurrentRegisterView(StaffView):
    roles_by_method = {"GET": OWNER_ONLY, "POST": ALL_STAFF}

    @extend_schema(operation_id="current_register_retrieve", responses=RegisterSerializer)
    def get(self, request: Request) -> Response:
        """Return today's open register, or else the one closed last today. 404 with neither."""
        register_id = selectors.find_current_register_id(self.business)
        if register_id is None:
            raise NotFound("No register has today's dayKey.", "register_not_open")
        return Response(render_register(self, register_id))

    @extend_schema(
        request=RegisterOpenSerializer,
        responses={200: OPENED_REGISTER_SCHEMA, 201: OPENED_REGISTER_SCHEMA},
    )
    @idempotent(render_register)
    def post(self, request: Request) -> Response:
        """Open today's register, or answer 200 with the open one. An attendant gets no amounts."""
        body = parse_body(request, RegisterOpenSerializer)
        register, is_new = registers.open_register(member=self.member, **body)
        status_code = status.HTTP_201_CREATED if is_new else status.HTTP_200_OK
        return Response(render_register(self, register.id), status=status_code)


class RegisterStatusView(StaffView):
    roles_by_method = {"GET": ALL_STAFF}

    @extend_schema(responses=RegisterStatusSerializer)
    def get(self, request: Request) -> Response:
        """Return what taking a payment needs, with no amounts."""
        todays_registers = selectors.filter_todays_registers(self.business)
        register_status = {
            "is_open": todays_registers.filter(closed_at__isnull=True).exists(),
            "pix_account": PixAccount.objects.filter(business=self.business).first(),
        }
        return Response(RegisterStatusSerializer(register_status).data)


class RegisterPagination(StrictCursorPagination):
    ordering = ("-day_key", "-created_at")
    page_size = 30


class RegisterHistoryView(StaffView):
    roles_by_method = {"GET": OWNER_ONLY}
    pagination_class = RegisterPagination

    @extend_schema(
        parameters=[RegisterHistoryQuerySerializer], responses=RegisterSummarySerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """List registers, newest first."""
        history = selectors.filter_registers_with_totals(self.business)
        if state := parse_query(request, RegisterHistoryQuerySerializer).get("state"):
            history = history.filter(closed_at__isnull=state == RegisterState.OPEN)
        paginator = self.pagination_class()
        page = paginator.paginate_queryset(history, request, self)
        return paginator.get_paginated_response(RegisterSummarySerializer(page, many=True).data)


class RegisterView(StaffView):
    roles_by_method = {"GET": OWNER_ONLY, "PATCH": OWNER_ONLY}

    @extend_schema(responses=RegisterSerializer)
    def get(self, request: Request, register_id: UUID) -> Response:
        return Response(render_register(self, register_id))

    @extend_schema(request=RegisterCorrectionSerializer, responses=RegisterSerializer)
    @idempotent(render_register)
    def patch(self, request: Request, register_id: UUID) -> Response:
        """Error: register_not_closed."""
        amounts = parse_body(request, RegisterCorrectionSerializer)
        registers.correct_register(author=self.member, register_id=register_id, **amounts)
        return Response(render_register(self, register_id))


class RegisterCloseView(StaffView):
    roles_by_method = {"POST": OWNER_ONLY}

    @extend_schema(request=RegisterCloseSerializer, responses=RegisterSerializer)
    @idempotent(render_register)
    def post(self, request: Request, register_id: UUID) -> Response:
        """Error: register_already_closed."""
        body = parse_body(request, RegisterCloseSerializer)
        registers.close_register(business=self.business, register_id=register_id, **body)
        return Response(render_register(self, register_id))
