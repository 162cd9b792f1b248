from typing import Any

from rest_framework import serializers

from chamae.core.fields import CentsField, InstantField, SingleLineField
from chamae.core.payments import PaymentMethod
from chamae.core.serializers import RowSerializer
from chamae.registers.models import CashMoveType, EditSubject, PixKeyType, RegisterState


class ServiceRecordFieldsSerializer(serializers.Serializer[Any]):
    service_id = serializers.UUIDField()
    price_cents = CentsField()
    method = serializers.ChoiceField(PaymentMethod.choices)


class EntrySerializer(RowSerializer):
    id = serializers.UUIDField()
    register_id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    edited = serializers.BooleanField()


class ServiceRecordSerializer(EntrySerializer, ServiceRecordFieldsSerializer):
    service_name = serializers.CharField(source="service.name")
    ticket_id = serializers.UUIDField()
    ticket_code = serializers.CharField(source="ticket.code")
    customer_name = serializers.CharField(
        source="ticket.name", help_text="Empty once the retention period has passed."
    )
    attendant_uid = serializers.UUIDField(source="attendant_id")
    attendant_name = serializers.CharField(source="attendant.display_name")


class CashMoveSerializer(EntrySerializer):
    type = serializers.ChoiceField(CashMoveType.choices)
    amount_cents = serializers.IntegerField()
    note = serializers.CharField()
    member_id = serializers.UUIDField(allow_null=True)
    member_name = serializers.CharField(source="member.display_name", allow_null=True)


class CashMoveFieldsSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(CashMoveType.choices)
    amount_cents = CentsField(min_value=1)
    note = SingleLineField(max_length=80, required=False, allow_blank=True)
    member_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="Who received an advance."
    )


class CashMoveCreateSerializer(CashMoveFieldsSerializer):
    id = serializers.UUIDField(source="move_id", required=False)
    created_at = InstantField(
        required=False, help_text="Clamped between the register's opening and the server's time."
    )


class EntryValuesSerializer(serializers.Serializer[Any]):
    amount_cents = serializers.IntegerField()
    ticket_code = serializers.CharField(required=False)
    service_name = serializers.CharField(required=False)
    method = serializers.ChoiceField(PaymentMethod.choices, required=False)
    type = serializers.ChoiceField(CashMoveType.choices, required=False)
    note = serializers.CharField(required=False)
    member_name = serializers.CharField(required=False, allow_null=True)


class RegisterEditSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    author_name = serializers.CharField(source="author.display_name")
    subject = serializers.ChoiceField(EditSubject.choices)
    before = EntryValuesSerializer(allow_null=True, help_text="Null for an addition.")
    after = EntryValuesSerializer(allow_null=True, help_text="Null for a deletion.")


class TakingsByMethodSerializer(serializers.Serializer[Any]):
    cash = serializers.IntegerField(source="cash_cents")
    pix = serializers.IntegerField(source="pix_cents")
    debit = serializers.IntegerField(source="debit_cents")
    credit = serializers.IntegerField(source="credit_cents")


# Attendants may read these fields, so none may hold an amount.
class RegisterReferenceSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    day_key = serializers.DateField()
    state = serializers.ChoiceField(RegisterState.choices)


class RegisterSummarySerializer(RegisterReferenceSerializer):
    business_id = serializers.UUIDField()
    opened_at = serializers.DateTimeField(source="created_at")
    closed_at = serializers.DateTimeField(allow_null=True)
    edited = serializers.BooleanField(help_text="Whether anything changed after closing.")
    opening_float_cents = serializers.IntegerField()
    takings_cents = serializers.IntegerField()
    takings_cents_by_method = TakingsByMethodSerializer(source="*")
    withdrawal_cents = serializers.IntegerField()
    advance_cents = serializers.IntegerField()
    expected_cents = serializers.IntegerField(
        help_text="Float + cash service records - withdrawals - advances."
    )
    counted_cents = serializers.IntegerField(allow_null=True)
    difference_cents = serializers.IntegerField(allow_null=True, help_text="Counted - expected.")


class RegisterSerializer(RegisterSummarySerializer):
    opened_by_name = serializers.CharField(source="opened_by.display_name")
    service_records = ServiceRecordSerializer(many=True, help_text="Newest first.")
    cash_moves = CashMoveSerializer(many=True, help_text="Newest first.")
    edits = RegisterEditSerializer(many=True, help_text="Newest first.")


class RegisterOpenSerializer(serializers.Serializer[Any]):
    opening_float_cents = CentsField()


class RegisterCloseSerializer(serializers.Serializer[Any]):
    counted_cents = CentsField()


class RegisterCorrectionSerializer(RegisterOpenSerializer, RegisterCloseSerializer):
    pass


class RegisterHistoryQuerySerializer(serializers.Serializer[Any]):
    state = serializers.ChoiceField(RegisterState.choices, required=False)


class PixAccountSerializer(serializers.Serializer[Any]):
    key_type = serializers.ChoiceField(PixKeyType.choices)
    key = SingleLineField(
        max_length=77,
        help_text="Errors: invalid_pix_<keyType>, invalid_phone, phone_missing_area_code.",
    )
    merchant_name = SingleLineField(max_length=60)
    merchant_city = SingleLineField(max_length=60)


class RegisterStatusSerializer(serializers.Serializer[Any]):
    is_open = serializers.BooleanField()
    pix_account = PixAccountSerializer(allow_null=True)
