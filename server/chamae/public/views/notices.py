from typing import Any

from django.shortcuts import get_object_or_404
from django.utils.functional import cached_property
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.businesses.models import Member
from chamae.businesses.serializers import PublicBusinessSerializer
from chamae.businesses.services.notices import filter_notifiable_members, subscribe_member
from chamae.businesses.subscription import require_subscription
from chamae.core.views import parse_body
from chamae.notifications.selectors import has_push_subscription
from chamae.notifications.serializers import PushKeySerializer, PushSubscriptionSerializer
from chamae.notifications.services import delete_subscriptions
from chamae.notifications.vapid import get_public_key
from chamae.public.access import AnonymousView, PublicTicketView
from chamae.queues.notices import subscribe_to_ticket


class MemberNoticesSerializer(serializers.Serializer[Any]):
    business = PublicBusinessSerializer()
    is_subscribed = serializers.BooleanField(help_text="In any browser.")


class PushKeyView(AnonymousView):
    @extend_schema(responses=PushKeySerializer)
    def get(self, request: Request) -> Response:
        return Response(PushKeySerializer({"public_key": get_public_key()}).data)


class TicketSubscriptionView(PublicTicketView):
    @extend_schema(request=PushSubscriptionSerializer, responses={204: None})
    def put(self, request: Request, notify_token: str) -> Response:
        """Subscribe a browser to the ticket's notices. Error: endpoint_not_allowed."""
        subscribe_to_ticket(ticket=self.ticket, **parse_body(request, PushSubscriptionSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PublicMemberView(AnonymousView):
    """For a URL with a member's `notify_token`, which grants that member's notices and no more."""

    @cached_property
    def member(self) -> Member:
        members = filter_notifiable_members().select_related("business")
        return get_object_or_404(members, notify_token=self.kwargs["notify_token"])

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        require_subscription(self.member.business)


class MemberNoticesView(PublicMemberView):
    @extend_schema(responses=MemberNoticesSerializer)
    def get(self, request: Request, notify_token: str) -> Response:
        notices = {
            "business": self.member.business,
            "is_subscribed": has_push_subscription(notify_token),
        }
        return Response(MemberNoticesSerializer(notices).data)


class MemberSubscriptionView(PublicMemberView):
    @extend_schema(request=PushSubscriptionSerializer, responses={204: None})
    def put(self, request: Request, notify_token: str) -> Response:
        """Subscribe a browser to the member's notices. Error: endpoint_not_allowed."""
        subscription = parse_body(request, PushSubscriptionSerializer)
        subscribe_member(notify_token=notify_token, **subscription)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, notify_token: str) -> Response:
        """Turn the member's notices off in every browser."""
        delete_subscriptions(notify_tokens=[notify_token])
        return Response(status=status.HTTP_204_NO_CONTENT)
