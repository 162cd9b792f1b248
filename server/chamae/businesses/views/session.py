"""Account routes that involve the user's membership."""

from collections.abc import Sequence

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.authentication import BaseAuthentication
from rest_framework.permissions import AllowAny, BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle

from chamae.accounts import throttles
from chamae.accounts.authentication import BearerAuthentication
from chamae.accounts.serializers import SignInSerializer, TokenSerializer
from chamae.accounts.services import sign_in
from chamae.accounts.views import UserView
from chamae.businesses.access import find_member
from chamae.businesses.serializers import (
    AccountDeletionSerializer,
    SessionSerializer,
    SignUpSerializer,
)
from chamae.businesses.services import membership
from chamae.core.views import ApiView, parse_body


class SignUpView(ApiView):
    permission_classes = [AllowAny]
    throttle_classes = [throttles.SignUpThrottle]

    @extend_schema(request=SignUpSerializer, responses={201: TokenSerializer})
    def post(self, request: Request) -> Response:
        """Create an account. Errors: email_taken, invalid_invite."""
        token = membership.sign_up(**parse_body(request, SignUpSerializer))
        return Response({"token": token}, status=status.HTTP_201_CREATED)


class SessionView(UserView):
    @property
    def is_sign_in(self) -> bool:
        return self.request is not None and self.request.method == "POST"

    def get_authenticators(self) -> list[BaseAuthentication]:
        return [] if self.is_sign_in else [BearerAuthentication()]

    def get_permissions(self) -> Sequence[BasePermission]:
        return [AllowAny() if self.is_sign_in else IsAuthenticated()]

    def get_throttles(self) -> list[BaseThrottle]:
        if self.is_sign_in:
            return [throttles.SignInAddressThrottle(), throttles.SignInEmailThrottle()]
        return []

    @extend_schema(request=SignInSerializer, responses=TokenSerializer)
    def post(self, request: Request) -> Response:
        """Sign in. Error: invalid_credentials."""
        return Response({"token": sign_in(**parse_body(request, SignInSerializer))})

    @extend_schema(responses=SessionSerializer)
    def get(self, request: Request) -> Response:
        session = {"user": self.user, "member": find_member(self.user)}
        return Response(SessionSerializer(session).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Sign this device out."""
        membership.sign_out(token=self.token)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountDeletionView(UserView):
    throttle_classes = [throttles.AccountChangeThrottle]

    @extend_schema(request=AccountDeletionSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Delete the account and, for an owner, the business. Error: wrong_password."""
        membership.delete_account(user=self.user, **parse_body(request, AccountDeletionSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)
