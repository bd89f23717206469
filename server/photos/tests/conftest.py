from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from photos.tests.samples import MENU_BYTES


@pytest.fixture
def post_scan(api_client, transactional_db):
    """Return a function that uploads an image. Tasks are eager, so the response holds the finished scan."""

    def post_image(content=MENU_BYTES, **overrides):
        fields = {"id": uuid4(), "sessionId": uuid4(), "targetLang": "en", **overrides}
        return api_client.post("/scans", fields | {"image": SimpleUploadedFile("photo.jpg", content)}, "multipart")

    return post_image
