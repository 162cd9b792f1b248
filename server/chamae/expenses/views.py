from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.businesses.access import OWNER_ONLY, StaffView
from chamae.core.idempotency import idempotent
from chamae.core.months import MonthSerializer
from chamae.core.views import parse_body, parse_query
from chamae.expenses import services
from chamae.expenses.selectors import annotate_group_totals, filter_month_expenses
from chamae.expenses.serializers import (
    ExpenseCreateSerializer,
    ExpenseGroupSerializer,
    ExpenseSerializer,
)


def render_expense(view: StaffView, expense_id: UUID) -> Any:
    expenses = annotate_group_totals(view.business.expenses.all())
    return ExpenseSerializer(get_object_or_404(expenses, id=expense_id)).data


class ExpenseListView(StaffView):
    roles_by_method = {"GET": OWNER_ONLY, "POST": OWNER_ONLY}

    @extend_schema(parameters=[MonthSerializer], responses=ExpenseSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The instalments due in the month, by due date."""
        expenses = filter_month_expenses(self.business, **parse_query(request, MonthSerializer))
        return Response(ExpenseSerializer(annotate_group_totals(expenses), many=True).data)

    @extend_schema(request=ExpenseCreateSerializer, responses={201: ExpenseSerializer})
    @idempotent(render_expense)
    def post(self, request: Request) -> Response:
        """Answers with the first instalment.

        Errors: amount_below_instalments, duplicate_id, limit_reached.
        """
        body = parse_body(request, ExpenseCreateSerializer)
        expense = services.create_expense_group(business=self.business, **body)
        return Response(render_expense(self, expense.id), status=status.HTTP_201_CREATED)


class ExpenseView(StaffView):
    roles_by_method = {"PATCH": OWNER_ONLY, "DELETE": OWNER_ONLY}
    serializer_class = ExpenseSerializer

    @idempotent(render_expense)
    def patch(self, request: Request, expense_id: UUID) -> Response:
        """Change one instalment."""
        changes = parse_body(request, ExpenseSerializer)
        services.update_expense(business=self.business, expense_id=expense_id, **changes)
        return Response(render_expense(self, expense_id))

    @idempotent()
    def delete(self, request: Request, expense_id: UUID) -> Response:
        """Delete one instalment."""
        services.delete_expense(business=self.business, expense_id=expense_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ExpenseGroupView(StaffView):
    roles_by_method = {"PATCH": OWNER_ONLY, "DELETE": OWNER_ONLY}

    @extend_schema(request=ExpenseGroupSerializer, responses=ExpenseSerializer)
    @idempotent(render_expense)
    def patch(self, request: Request, group_id: UUID) -> Response:
        """Change the whole purchase. A new amountCents or instalments splits it again.

        Answers with the earliest instalment. Error: amount_below_instalments.
        """
        changes = parse_body(request, ExpenseGroupSerializer)
        expense = services.update_expense_group(
            business=self.business, group_id=group_id, **changes
        )
        return Response(render_expense(self, expense.id))

    @extend_schema(responses={204: None})
    @idempotent()
    def delete(self, request: Request, group_id: UUID) -> Response:
        """Delete every instalment of the purchase."""
        services.delete_expense_group(business=self.business, group_id=group_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class FixedExpenseCopyView(StaffView):
    roles_by_method = {"POST": OWNER_ONLY}

    @extend_schema(request=MonthSerializer, responses={204: None})
    @idempotent()
    def post(self, request: Request) -> Response:
        """Copy the previous month's fixed expenses that `month` lacks. Error: limit_reached."""
        services.copy_fixed_expenses(business=self.business, **parse_body(request, MonthSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)
