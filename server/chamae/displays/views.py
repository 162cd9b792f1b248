from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.businesses.access import ALL_STAFF, OWNER_ONLY, StaffView
from chamae.core.idempotency import idempotent
from chamae.core.throttles import PublicReadThrottle, PublicWriteThrottle
from chamae.core.views import ApiView, parse_body
from chamae.displays import pairing, services
from chamae.displays.serializers import (
    DisplayKindSerializer,
    DisplaySerializer,
    DisplayTokenSerializer,
    PairingApprovalSerializer,
    PairingStatusSerializer,
    StartedPairingSerializer,
)


class PairingView(ApiView):
    permission_classes = [AllowAny]
    throttle_classes = [PublicWriteThrottle]

    @extend_schema(request=DisplayKindSerializer, responses={201: StartedPairingSerializer})
    def post(self, request: Request) -> Response:
        """Return a code that lasts 10 minutes, and the token that its approval makes valid."""
        started_pairing = pairing.start_pairing(**parse_body(request, DisplayKindSerializer))
        return Response(StartedPairingSerializer(started_pairing).data, status.HTTP_201_CREATED)


class PairingStatusView(ApiView):
    permission_classes = [AllowAny]
    throttle_classes = [PublicReadThrottle]

    @extend_schema(request=DisplayTokenSerializer, responses=PairingStatusSerializer)
    def post(self, request: Request) -> Response:
        """A display polls this route, and starts a new pairing on `expired`."""
        body = parse_body(request, DisplayTokenSerializer)
        return Response({"status": pairing.get_pairing_status(**body)})


class DisplayListView(StaffView):
    roles_by_method = {"GET": OWNER_ONLY, "POST": OWNER_ONLY}

    @extend_schema(responses=DisplaySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(DisplaySerializer(self.business.displays.all(), many=True).data)

    @extend_schema(request=PairingApprovalSerializer, responses={201: DisplaySerializer})
    def post(self, request: Request) -> Response:
        """Pair the display that shows `userCode`. Errors: invalid_pairing_code, limit_reached.

        Ten wrong codes within 10 minutes answer 429 for the rest of those minutes.
        """
        body = parse_body(request, PairingApprovalSerializer)
        display = pairing.approve_pairing(business=self.business, **body)
        return Response(DisplaySerializer(display).data, status.HTTP_201_CREATED)


class DisplayView(StaffView):
    roles_by_method = {"DELETE": OWNER_ONLY}

    @extend_schema(responses={204: None})
    @idempotent()
    def delete(self, request: Request, display_id: UUID) -> Response:
        """Revoke the display's token and end its stream."""
        services.revoke_display(business=self.business, display_id=display_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AppDisplayView(StaffView):
    roles_by_method = {"PUT": ALL_STAFF, "DELETE": ALL_STAFF}

    @extend_schema(request=DisplayKindSerializer, responses=DisplayTokenSerializer)
    def put(self, request: Request) -> Response:
        """Return a display token that lasts until this device signs out or replaces it."""
        body = parse_body(request, DisplayKindSerializer)
        token = services.start_app_display(member=self.member, device_token=self.token, **body)
        return Response({"token": token})

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        services.stop_app_display(business=self.business, device_token=self.token)
        return Response(status=status.HTTP_204_NO_CONTENT)
