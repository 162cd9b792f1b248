"""Who may call a staff route."""

from collections.abc import Mapping
from typing import cast

from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request

from chamae.accounts.models import User
from chamae.accounts.views import UserView
from chamae.businesses.models import Business, Member, Role

OWNER_ONLY = frozenset({Role.OWNER})
ALL_STAFF = frozenset(Role)


def find_member(user: User) -> Member | None:
    return getattr(user, "member", None)


def require_member(user: User) -> Member:
    member = find_member(user)
    if member is None:
        raise PermissionDenied("The user belongs to no business.", "no_business")
    return member


class StaffView(UserView):
    """The base of staff views. A method missing from `roles_by_method` is closed to everyone."""

    roles_by_method: Mapping[str, frozenset[Role]] = {}

    @property
    def member(self) -> Member:
        return require_member(self.user)

    @property
    def business(self) -> Business:
        return self.member.business

    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        method = cast(str, request.method)
        if method not in self.allowed_methods:
            return  # Dispatch answers 405.
        if self.member.role not in self.roles_by_method.get(method, ()):
            raise PermissionDenied(f"The role '{self.member.role}' may not use this route.")
