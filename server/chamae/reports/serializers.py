from typing import Any

from rest_framework import serializers

from chamae.core.fields import BoundedDateField
from chamae.core.months import MonthSerializer
from chamae.reports.exports.labels import LANGUAGES
from chamae.reports.exports.tables import TABLES


class StatisticsQuerySerializer(serializers.Serializer[Any]):
    date = BoundedDateField(required=False, help_text="Defaults to the current business day.")


class HistoryQuerySerializer(serializers.Serializer[Any]):
    cursor = BoundedDateField(
        required=False, help_text="The latest day to include. Defaults to the previous day."
    )


class ExportQuerySerializer(MonthSerializer):
    table = serializers.ChoiceField(list(TABLES))
    language = serializers.ChoiceField(LANGUAGES, default=LANGUAGES[0])


class DayTotalsSerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    join_count = serializers.IntegerField()
    served_count = serializers.IntegerField()
    no_show_count = serializers.IntegerField()
    gave_up_count = serializers.IntegerField()
    average_wait_seconds = serializers.IntegerField(
        allow_null=True, help_text="Over served tickets. Null when there is none."
    )


class HourCountSerializer(serializers.Serializer[Any]):
    hour = serializers.IntegerField(help_text="0 to 23, in the business's time zone.")
    join_count = serializers.IntegerField()


class ServedCountSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    served_count = serializers.IntegerField()


class DayStatisticsSerializer(DayTotalsSerializer):
    previous_week = DayTotalsSerializer(
        allow_null=True, help_text="Seven days earlier. Null when that day had no tickets."
    )
    join_count_by_hour = HourCountSerializer(
        many=True, help_text="Every hour from the first join to the last."
    )
    served_count_by_service = ServedCountSerializer(many=True)
    served_count_by_attendant = ServedCountSerializer(many=True)


class StatisticsHistorySerializer(serializers.Serializer[Any]):
    results = DayTotalsSerializer(many=True)
    next_cursor = serializers.DateField(allow_null=True)


class AttendantTotalsSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(allow_null=True, help_text="Null for advances that name no member.")
    name = serializers.CharField(allow_null=True)
    takings_cents = serializers.IntegerField()
    advance_cents = serializers.IntegerField()


class MonthSummarySerializer(MonthSerializer):
    in_cents = serializers.IntegerField()
    out_cents = serializers.IntegerField()
    left_cents = serializers.IntegerField()
    business_out_cents = serializers.IntegerField()
    personal_out_cents = serializers.IntegerField()
    attendants = AttendantTotalsSerializer(many=True)
    copyable_expense_count = serializers.IntegerField(
        help_text="How many expenses POST /expenses/copy-fixed would add to this month."
    )
