from uuid import UUID

from django.conf import settings
from django.core.files.storage import default_storage
from django.http import FileResponse, Http404, HttpRequest
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.businesses.access import OWNER_ONLY, StaffView
from chamae.businesses.serializers import BusinessDetailSerializer, LogoUploadSerializer
from chamae.businesses.services.settings import set_logo
from chamae.core.parsers import BoundedJSONParser
from chamae.core.views import parse_body


class UploadJSONParser(BoundedJSONParser):
    max_body_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE


class LogoView(StaffView):
    """Both methods are idempotent by nature, so they store no Idempotency-Key."""

    roles_by_method = {"PUT": OWNER_ONLY, "DELETE": OWNER_ONLY}
    parser_classes = [UploadJSONParser]

    @extend_schema(request=LogoUploadSerializer, responses=BusinessDetailSerializer)
    def put(self, request: Request) -> Response:
        """Replace the logo. Errors: invalid_image, image_too_large, request_too_large."""
        image_bytes = parse_body(request, LogoUploadSerializer)["image_base64"]
        set_logo(business=self.business, image_bytes=image_bytes)
        return Response(BusinessDetailSerializer(self.business).data)

    @extend_schema(responses={200: BusinessDetailSerializer})
    def delete(self, request: Request) -> Response:
        """Remove the logo."""
        set_logo(business=self.business, image_bytes=None)
        return Response(BusinessDetailSerializer(self.business).data)


@require_safe
@cache_control(public=True, max_age=365 * 24 * 3600, immutable=True)
def serve_logo(request: HttpRequest, logo_id: UUID) -> FileResponse:
    try:
        return FileResponse(default_storage.open(f"logos/{logo_id}.png"))
    except FileNotFoundError as error:
        raise Http404 from error
