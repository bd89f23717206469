import pytest

from history.tests.factories import SavedSessionFactory
from photos.tasks import process_scan
from photos.tests.factories import PhotoScanFactory, create_processed_scan
from translation.models import SessionType


@pytest.fixture
def photo_session(user):
    return SavedSessionFactory(user=user, type=SessionType.PHOTO)


def test_detail_has_pages_in_order(api_client, photo_session):
    scans = PhotoScanFactory.create_batch(3, session=photo_session)

    detail = api_client.get(f"/sessions/{photo_session.id}").json()

    assert [scan["id"] for scan in detail["scans"]] == [str(scan.id) for scan in scans]


def test_list_counts_pages(api_client, photo_session):
    PhotoScanFactory.create_batch(2, session=photo_session)

    assert api_client.get("/sessions").json()["results"][0]["pageCount"] == 2


@pytest.mark.parametrize(("query", "expected_count"), [("canard", 1), ("[en]", 1), ("lobster", 0)])
def test_search_covers_original_and_translated_blocks(api_client, photo_session, query, expected_count):
    create_processed_scan(session=photo_session)

    assert len(api_client.get("/sessions", {"search": query}).json()["results"]) == expected_count


def test_translation_after_saving_advances_updated_at(photo_session):
    previous_updated_at = photo_session.updated_at

    process_scan(PhotoScanFactory(session=photo_session).id)

    photo_session.refresh_from_db()
    assert photo_session.updated_at > previous_updated_at
