from accounts.models import User
from accounts.signals import tokens_revoked


def test_revokes_the_token(api_client):
    response = api_client.post("/auth/sign-out")

    assert response.status_code == 204
    assert api_client.get("/profile").status_code == 401


def test_keeps_other_devices_signed_in(api_client, create_api_client, user):
    other_device = create_api_client(user)

    api_client.post("/auth/sign-out")

    assert other_device.get("/profile").status_code == 200


def test_signals_the_revoked_token(api_client, user, connect_receiver):
    token_id = user.device_tokens.get().id
    receiver = connect_receiver(tokens_revoked)

    api_client.post("/auth/sign-out")

    receiver.assert_called_once_with(signal=tokens_revoked, sender=User, user=user, token_ids=[token_id])
