from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.businesses.access import OWNER_ONLY, StaffView
from chamae.core.idempotency import idempotent
from chamae.core.views import parse_body
from chamae.registers import selectors
from chamae.registers.serializers import (
    CashMoveCreateSerializer,
    CashMoveFieldsSerializer,
    CashMoveSerializer,
    ServiceRecordFieldsSerializer,
    ServiceRecordSerializer,
)
from chamae.registers.services import cash_moves, service_records


def render_cash_move(view: StaffView, move_id: UUID) -> Any:
    return CashMoveSerializer(selectors.get_cash_move(view.business, move_id)).data


def render_service_record(view: StaffView, record_id: UUID) -> Any:
    return ServiceRecordSerializer(selectors.get_service_record(view.business, record_id)).data


class CashMoveListView(StaffView):
    roles_by_method = {"POST": OWNER_ONLY}

    @extend_schema(request=CashMoveCreateSerializer, responses={201: CashMoveSerializer})
    @idempotent(render_cash_move)
    def post(self, request: Request, register_id: UUID) -> Response:
        """A closed register accepts the move and becomes edited. Error: duplicate_id."""
        body = parse_body(request, CashMoveCreateSerializer)
        move = cash_moves.create_cash_move(author=self.member, register_id=register_id, **body)
        return Response(CashMoveSerializer(move).data, status=status.HTTP_201_CREATED)


class CashMoveView(StaffView):
    roles_by_method = {"PATCH": OWNER_ONLY, "DELETE": OWNER_ONLY}

    @extend_schema(request=CashMoveFieldsSerializer, responses=CashMoveSerializer)
    @idempotent(render_cash_move)
    def patch(self, request: Request, move_id: UUID) -> Response:
        changes = parse_body(request, CashMoveFieldsSerializer)
        move = cash_moves.update_cash_move(author=self.member, move_id=move_id, **changes)
        return Response(CashMoveSerializer(move).data)

    @extend_schema(responses={204: None})
    @idempotent()
    def delete(self, request: Request, move_id: UUID) -> Response:
        cash_moves.delete_cash_move(author=self.member, move_id=move_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ServiceRecordView(StaffView):
    roles_by_method = {"PATCH": OWNER_ONLY, "DELETE": OWNER_ONLY}

    @extend_schema(request=ServiceRecordFieldsSerializer, responses=ServiceRecordSerializer)
    @idempotent(render_service_record)
    def patch(self, request: Request, record_id: UUID) -> Response:
        changes = parse_body(request, ServiceRecordFieldsSerializer)
        record = service_records.update_service_record(
            author=self.member, record_id=record_id, **changes
        )
        return Response(ServiceRecordSerializer(record).data)

    @extend_schema(responses={204: None})
    @idempotent()
    def delete(self, request: Request, record_id: UUID) -> Response:
        service_records.delete_service_record(author=self.member, record_id=record_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
