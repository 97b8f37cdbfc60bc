import pytest

from leklek.marking.types import BoundingBox, PageResult, Verdict
from tests.fixtures.scans import create_image_file, create_item, create_page_result, fetch_image, upload_scan


@pytest.mark.parametrize(("page_size", "expected_size"), [((300, 400), (180, 240)), ((2000, 1), (240, 1))])
def test_thumbnail_is_a_small_copy_of_the_page(client, child, page_size, expected_size):
    [page] = upload_scan(client, child, [create_image_file(page_size)]).json()["pages"]

    assert fetch_image(client, page["thumbnailPath"]).size == expected_size


@pytest.mark.parametrize(
    ("bbox", "expected_size"),
    [
        pytest.param(BoundingBox(0.1, 0.2, 0.3, 0.05), (100, 30), id="inside the page"),
        pytest.param(BoundingBox(0, 0, 1, 1), (300, 400), id="whole page"),
        pytest.param(BoundingBox(1, 1, 0, 0), (5, 5), id="empty box in a corner"),
    ],
)
def test_crop_is_the_box_with_a_margin_inside_the_page(client, mark_scan, bbox, expected_size):
    [question] = mark_scan(PageResult(True, items=(create_item(Verdict.CORRECT, bbox=bbox),)))["questions"]

    assert fetch_image(client, question["cropPath"]).size == expected_size


def test_image_is_not_cached_during_marking(client, scan_id):
    assert client.get(f"/scans/{scan_id}/pages/0/image").headers["Cache-Control"] == "private, no-store"


def test_final_image_is_cached_privately(client, mark_scan):
    [page] = mark_scan(create_page_result())["pages"]

    assert client.get(page["imagePath"]).headers["Cache-Control"] == "private, max-age=31536000, immutable"


@pytest.mark.parametrize(("page_index", "expected_status"), [(1, 404), (10**30, 404), (-1, 422)])
def test_page_index_outside_the_scan_is_refused(client, scan_id, page_index, expected_status):
    assert client.get(f"/scans/{scan_id}/pages/{page_index}/image").status_code == expected_status
