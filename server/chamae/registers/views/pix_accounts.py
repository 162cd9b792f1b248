from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.businesses.access import OWNER_ONLY, StaffView
from chamae.core.views import parse_body
from chamae.registers.serializers import PixAccountSerializer
from chamae.registers.services import pix_accounts


class PixAccountView(StaffView):
    """Both methods are idempotent by themselves. `RegisterStatusView` reads the account."""

    roles_by_method = {"PUT": OWNER_ONLY, "DELETE": OWNER_ONLY}

    @extend_schema(request=PixAccountSerializer, responses=PixAccountSerializer)
    def put(self, request: Request) -> Response:
        body = parse_body(request, PixAccountSerializer)
        account = pix_accounts.save_pix_account(business=self.business, **body)
        return Response(PixAccountSerializer(account).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        pix_accounts.delete_pix_account(business=self.business)
        return Response(status=status.HTTP_204_NO_CONTENT)
