from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.businesses.access import ALL_STAFF, StaffView
from chamae.businesses.services.notices import issue_notice_page_url


class NoticePageSerializer(serializers.Serializer[Any]):
    url = serializers.CharField()


class NoticePageView(StaffView):
    roles_by_method = {"GET": ALL_STAFF}

    @extend_schema(responses=NoticePageSerializer)
    def get(self, request: Request) -> Response:
        """The web page on which the caller turns booking notices on for a phone's browser."""
        url = issue_notice_page_url(member=self.member)
        return Response(NoticePageSerializer({"url": url}).data)
