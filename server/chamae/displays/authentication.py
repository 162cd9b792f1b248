from typing import Any

from django.contrib.auth.models import AnonymousUser
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from chamae.core.tokens import compute_token_digest, generate_token
from chamae.displays.models import Display

# No staff token contains a dot.
DISPLAY_TOKEN_PREFIX = "display."


def generate_display_token() -> str:
    return DISPLAY_TOKEN_PREFIX + generate_token()


class DisplayAuthentication(TokenAuthentication):
    """Sets `request.auth` to the `Display`, and leaves other tokens to the next authenticator."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> Any:
        if not key.startswith(DISPLAY_TOKEN_PREFIX):
            return None
        displays = Display.objects.select_related("business")
        try:
            return AnonymousUser(), displays.get(token_digest=compute_token_digest(key))
        except Display.DoesNotExist as error:
            raise AuthenticationFailed("The display token is unpaired or revoked.") from error


class DisplayAuthenticationScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = DisplayAuthentication
    name = "displayToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}
