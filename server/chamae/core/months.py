"""Calendar months, each represented by its first date."""

from datetime import date
from typing import Any

from dateutil.relativedelta import relativedelta
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from chamae.core.fields import BoundedDateField


def add_months(start_date: date, month_count: int) -> date:
    """Return the same day `month_count` months later, clamped to that month's last day."""
    return start_date + relativedelta(months=month_count)


def get_month_range(month: date) -> tuple[date, date]:
    """Return the first and last dates of the month that contains `month`."""
    return month.replace(day=1), month + relativedelta(day=31)


@extend_schema_field({"type": "string", "pattern": r"^\d{4}-\d{2}$"})
class MonthField(BoundedDateField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%Y-%m", input_formats=["%Y-%m"], **kwargs)


class MonthSerializer(serializers.Serializer[Any]):
    month = MonthField()
