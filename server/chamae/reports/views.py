from datetime import date

from django.http import HttpResponse
from django.utils import timezone
from django.utils.http import content_disposition_header
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.businesses.access import OWNER_ONLY, StaffView
from chamae.businesses.schedule import ONE_DAY, get_day_key
from chamae.core.months import MonthSerializer
from chamae.core.views import parse_query
from chamae.queues.services.day_close import expire_business_tickets
from chamae.reports.exports.tables import export_table
from chamae.reports.month_summary import get_month_summary
from chamae.reports.serializers import (
    DayStatisticsSerializer,
    ExportQuerySerializer,
    HistoryQuerySerializer,
    MonthSummarySerializer,
    StatisticsHistorySerializer,
    StatisticsQuerySerializer,
)
from chamae.reports.statistics import get_day_statistics, get_history_page


class ReportView(StaffView):
    roles_by_method = {"GET": OWNER_ONLY}

    def get_current_day_key(self) -> date:
        return get_day_key(self.business, timezone.now())


class StatisticsView(ReportView):
    @extend_schema(parameters=[StatisticsQuerySerializer], responses=DayStatisticsSerializer)
    def get(self, request: Request) -> Response:
        """One business day. Cancelled tickets count nowhere."""
        query = parse_query(request, StatisticsQuerySerializer)
        expire_business_tickets(business=self.business)
        day_key = query.get("date") or self.get_current_day_key()
        return Response(DayStatisticsSerializer(get_day_statistics(self.business, day_key)).data)


class StatisticsHistoryView(ReportView):
    @extend_schema(parameters=[HistoryQuerySerializer], responses=StatisticsHistorySerializer)
    def get(self, request: Request) -> Response:
        """The days that had tickets, newest first. A page spans at most 30 days."""
        query = parse_query(request, HistoryQuerySerializer)
        expire_business_tickets(business=self.business)
        cursor = query.get("cursor") or self.get_current_day_key() - ONE_DAY
        return Response(StatisticsHistorySerializer(get_history_page(self.business, cursor)).data)


class MonthSummaryView(ReportView):
    @extend_schema(parameters=[MonthSerializer], responses=MonthSummarySerializer)
    def get(self, request: Request) -> Response:
        """In is the service records, and out the instalments due. Cash moves count in neither."""
        summary = get_month_summary(self.business, **parse_query(request, MonthSerializer))
        return Response(MonthSummarySerializer(summary).data)


class ExportView(ReportView):
    @extend_schema(parameters=[ExportQuerySerializer], responses={(200, "text/csv"): bytes})
    def get(self, request: Request) -> HttpResponse:
        """One table of a month, in UTF-8 with a BOM, semicolons and decimal commas."""
        query = parse_query(request, ExportQuerySerializer)
        expire_business_tickets(business=self.business)
        file_name = f"{query['table']}-{query['month']:%Y-%m}.csv"
        return HttpResponse(
            export_table(business=self.business, **query),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": content_disposition_header(True, file_name)},
        )
