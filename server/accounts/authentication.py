from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from accounts.models import DeviceToken, User
from accounts.tokens import resolve_token


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        token = resolve_token(key)
        if token is None:
            raise AuthenticationFailed("bearer token is unknown or revoked")
        return token.user, token


def get_request_user(request: Request) -> User:
    """Return `request.user`, narrowed to a signed-in user."""
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user


def get_request_token(request: Request) -> DeviceToken:
    token: object = request.auth
    if not isinstance(token, DeviceToken):
        raise NotAuthenticated
    return token
