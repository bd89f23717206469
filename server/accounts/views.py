from drf_spectacular.utils import extend_schema
from rest_framework import generics, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from accounts.authentication import get_request_token, get_request_user
from accounts.models import User
from accounts.serializers import ProfileSerializer, SignInCodeSerializer, SignInResultSerializer, SignInSerializer
from accounts.services import request_account_deletion
from accounts.sign_in import request_code, verify_code
from accounts.tokens import revoke_tokens


class RequestCodeView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(request=SignInCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mail a sign-in code. The response is the same whether or not an account exists."""
        serializer = SignInCodeSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        request_code(**serializer.validated_data, client_address=BaseThrottle().get_ident(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyCodeView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(request=SignInSerializer, responses=SignInResultSerializer)
    def post(self, request: Request) -> Response:
        """Exchange a sign-in code for this device's bearer token."""
        serializer = SignInSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return Response(SignInResultSerializer(verify_code(**serializer.validated_data)).data)


class SignOutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke this device's token and close its WebSocket connections."""
        token = get_request_token(request)
        revoke_tokens(user=token.user, token_ids=[token.id])
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileView(generics.RetrieveUpdateDestroyAPIView[User]):
    """The signed-in user's profile. Deleting it deletes the account and all its data."""

    serializer_class = ProfileSerializer
    http_method_names = ["get", "patch", "delete"]

    def get_object(self) -> User:
        return get_request_user(self.request)

    def perform_destroy(self, instance: User) -> None:
        request_account_deletion(instance.id)
