from typing import Any

from rest_framework import serializers

from chamae.core.fields import BoundedDateField, CentsField, SingleLineField
from chamae.core.payments import PaymentMethod
from chamae.expenses.models import (
    MAX_DESCRIPTION_LENGTH,
    MAX_INSTALMENT_COUNT,
    ExpenseKind,
    ExpenseScope,
)


class ExpenseDetailsSerializer(serializers.Serializer[Any]):
    description = SingleLineField(max_length=MAX_DESCRIPTION_LENGTH)
    scope = serializers.ChoiceField(ExpenseScope.choices)
    kind = serializers.ChoiceField(ExpenseKind.choices)
    method = serializers.ChoiceField(PaymentMethod.choices)


class ExpenseSerializer(ExpenseDetailsSerializer):
    id = serializers.UUIDField(read_only=True)
    business_id = serializers.UUIDField(read_only=True)
    group_id = serializers.UUIDField(read_only=True)
    amount_cents = CentsField(min_value=1, help_text="The amount of this instalment.")
    total_cents = serializers.IntegerField(
        read_only=True, help_text="The sum of the group's instalments."
    )
    instalments = serializers.IntegerField(read_only=True)
    instalment_no = serializers.IntegerField(read_only=True)
    first_due = serializers.DateField(read_only=True)
    due_date = BoundedDateField()


class ExpenseGroupSerializer(ExpenseDetailsSerializer):
    amount_cents = CentsField(min_value=1, help_text="The total of all instalments.")
    instalments = serializers.IntegerField(min_value=1, max_value=MAX_INSTALMENT_COUNT)
    first_due = BoundedDateField()


class ExpenseCreateSerializer(ExpenseGroupSerializer):
    id = serializers.UUIDField(
        source="group_id",
        required=False,
        help_text="Becomes the groupId, and the id of the first instalment.",
    )
