from rest_framework.request import Request

from chamae.core.throttles import AddressThrottle


class SignInAddressThrottle(AddressThrottle):
    scope = "sign_in_address"


class SignInEmailThrottle(AddressThrottle):
    """Limits password guesses against one account from any number of addresses."""

    scope = "sign_in_email"

    def get_client_id(self, request: Request) -> str:
        email = request.data.get("email") if isinstance(request.data, dict) else None
        return str(email).strip().lower()


class SignUpThrottle(AddressThrottle):
    scope = "sign_up"


class PasswordResetThrottle(AddressThrottle):
    scope = "password_reset"


class AccountChangeThrottle(AddressThrottle):
    """Limits a signed-in user's guesses of a password or an invite code."""

    scope = "account_change"

    def get_client_id(self, request: Request) -> str:
        return str(request.user.pk)
