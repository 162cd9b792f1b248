from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.accounts import password_reset, serializers, services
from chamae.accounts.authentication import BearerAuthentication
from chamae.accounts.models import DeviceToken, User
from chamae.accounts.tasks import send_password_reset_email
from chamae.accounts.throttles import AccountChangeThrottle, PasswordResetThrottle
from chamae.core.jobs import enqueue_on_commit
from chamae.core.views import ApiView, parse_body


class UserView(ApiView):
    """The base of views for any signed-in user, with or without a business."""

    authentication_classes = [BearerAuthentication]
    permission_classes = [IsAuthenticated]

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    @property
    def token(self) -> DeviceToken:
        return cast(DeviceToken, self.request.auth)


class PasswordView(UserView):
    throttle_classes = [AccountChangeThrottle]

    @extend_schema(request=serializers.PasswordChangeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Change the password and sign out the user's other devices. Error: wrong_password."""
        body = parse_body(request, serializers.PasswordChangeSerializer)
        services.verify_password(
            user=self.user, password=body["current_password"], field_name="current_password"
        )
        services.set_password(user=self.user, password=body["new_password"], kept_token=self.token)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(ApiView):
    permission_classes = [AllowAny]
    throttle_classes = [PasswordResetThrottle]

    @extend_schema(request=serializers.PasswordResetSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Email a reset code, at most once a minute. An unknown email gets the same answer."""
        body = parse_body(request, serializers.PasswordResetSerializer)
        if reset := password_reset.create_password_reset(**body):
            enqueue_on_commit(send_password_reset_email, str(reset.id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetConfirmView(ApiView):
    permission_classes = [AllowAny]
    throttle_classes = [PasswordResetThrottle]

    @extend_schema(
        request=serializers.PasswordResetConfirmSerializer, responses=serializers.TokenSerializer
    )
    def post(self, request: Request) -> Response:
        """Set a new password and sign in. Error: invalid_reset_code."""
        body = parse_body(request, serializers.PasswordResetConfirmSerializer)
        return Response({"token": password_reset.confirm_password_reset(**body)})
