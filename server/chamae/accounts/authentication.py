from django.db.models import QuerySet
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from chamae.accounts.models import DeviceToken, User
from chamae.core.compiled_queries import compile_model_query
from chamae.core.tokens import compute_token_digest


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"
    model = DeviceToken

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        tokens = _list_tokens(compute_token_digest(key))
        if not tokens:
            raise AuthenticationFailed("The bearer token is unknown or revoked.")
        return tokens[0].user, tokens[0]


# Nearly every view needs the member and the business, so one query loads them too.
@compile_model_query(DeviceToken, "user__member__business")
def _list_tokens(token_digest: str) -> QuerySet[DeviceToken]:
    return DeviceToken.objects.filter(key=token_digest)
