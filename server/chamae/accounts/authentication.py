from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from chamae.accounts.models import DeviceToken, User
from chamae.core.tokens import compute_token_digest


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"
    model = DeviceToken

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        # Nearly every view needs the member and the business, so one query loads them too.
        tokens = DeviceToken.objects.select_related("user__member__business")
        try:
            token = tokens.get(key=compute_token_digest(key))
        except DeviceToken.DoesNotExist as error:
            raise AuthenticationFailed("The bearer token is unknown or revoked.") from error
        return token.user, token
