from typing import TYPE_CHECKING

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

if TYPE_CHECKING:
    from rest_framework.views import APIView


class DenyAll(BasePermission):
    """The default, so that a view that declares no permission is closed."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        return False
