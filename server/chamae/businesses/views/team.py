from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.accounts.throttles import AccountChangeThrottle
from chamae.accounts.views import UserView
from chamae.businesses.access import OWNER_ONLY, StaffView
from chamae.businesses.models import Member
from chamae.businesses.serializers import (
    BusinessDetailSerializer,
    InviteAcceptSerializer,
    InviteSerializer,
    TeamMemberSerializer,
)
from chamae.businesses.services import membership
from chamae.businesses.views.business import render_business
from chamae.core.idempotency import idempotent
from chamae.core.views import parse_body


def render_invite(view: StaffView, invite_id: UUID) -> Any:
    return InviteSerializer(view.business.invites.get(id=invite_id)).data


class MemberListView(StaffView):
    roles_by_method = {"GET": OWNER_ONLY}

    @extend_schema(responses=TeamMemberSerializer(many=True))
    def get(self, request: Request) -> Response:
        members = Member.objects.filter_active().filter(business=self.business)
        return Response(TeamMemberSerializer(members.select_related("user"), many=True).data)


class MemberView(StaffView):
    roles_by_method = {"DELETE": OWNER_ONLY}

    @extend_schema(responses={204: None})
    @idempotent()
    def delete(self, request: Request, member_id: UUID) -> Response:
        """Remove an attendant and sign their devices out. Error: owner_not_removable."""
        membership.remove_member(business=self.business, member_id=member_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class InviteListView(StaffView):
    roles_by_method = {"GET": OWNER_ONLY, "POST": OWNER_ONLY}

    @extend_schema(responses=InviteSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the invites that can still be accepted."""
        invites = membership.filter_pending_invites().filter(business=self.business)
        return Response(InviteSerializer(invites, many=True).data)

    @extend_schema(request=None, responses={201: InviteSerializer})
    @idempotent(render_invite)
    def post(self, request: Request) -> Response:
        invite = membership.create_invite(business=self.business)
        return Response(InviteSerializer(invite).data, status=status.HTTP_201_CREATED)


class InviteView(StaffView):
    roles_by_method = {"DELETE": OWNER_ONLY}

    @extend_schema(responses={204: None})
    @idempotent()
    def delete(self, request: Request, invite_id: UUID) -> Response:
        membership.revoke_invite(business=self.business, invite_id=invite_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class InviteAcceptView(UserView):
    throttle_classes = [AccountChangeThrottle]

    @extend_schema(request=InviteAcceptSerializer, responses=BusinessDetailSerializer)
    @idempotent(render_business)
    def post(self, request: Request) -> Response:
        """Join a business as an attendant. Errors: invalid_invite, already_member."""
        body = parse_body(request, InviteAcceptSerializer)
        return Response(
            BusinessDetailSerializer(membership.accept_invite(user=self.user, **body)).data
        )
