from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from leklek.core.errors import ApiError
from leklek.scans.images import normalize_page
from leklek.scans.router import MAX_UPLOAD_BYTES
from tests.fixtures.factories import create_account, create_child, create_scan
from tests.fixtures.scans import (
    add_used_scans,
    create_image_file,
    fetch_image,
    fetch_scan_usage,
    is_top_right_black,
    list_media_files,
    upload_scan,
)

PAGE = create_image_file()


def create_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = "private camera"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (22, 19, 0)}
    return exif


def declare_size(jpeg, width, height):
    """Overwrite the size in the frame header, which is faster than encoding a large image."""
    offset = jpeg.index(b"\xff\xc0") + 5
    return jpeg[:offset] + height.to_bytes(2) + width.to_bytes(2) + jpeg[offset + 4 :]


def test_upload_returns_a_processing_scan(client, child):
    response = upload_scan(client, child, [PAGE] * 4)

    assert response.status_code == 202
    assert response.json()["status"] == "processing"
    assert len(response.json()["pages"]) == 4


def test_processing_scan_holds_a_quota_slot(client, scan_id):
    assert fetch_scan_usage(client) == {"used": 0, "limit": 10, "remaining": 9}


def test_stored_page_has_no_metadata(client, child, context):
    page = create_image_file(exif=create_exif(), comment="private comment", xmp=b"private xmp")

    upload_scan(client, child, [page])

    [stored_file] = list_media_files(context)
    assert b"private" not in stored_file.read_bytes()
    assert b"Exif" not in stored_file.read_bytes()


@pytest.mark.parametrize(("size", "expected_size"), [((300, 400), (400, 300)), ((1000, 4000), (2000, 500))])
def test_exif_orientation_is_applied(client, child, size, expected_size):
    scan = upload_scan(client, child, [create_image_file(size, exif=create_exif(orientation=6))]).json()

    image = fetch_image(client, scan["pages"][0]["imagePath"])
    assert image.size == expected_size
    assert is_top_right_black(image)


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4000, 3000), (2000, 1500)), ((1000, 2500), (800, 2000)), ((1, 1), (1, 1)), ((9000, 1), (2000, 1))],
)
def test_page_is_at_most_2000_pixels_long(client, child, size, expected_size):
    scan = upload_scan(client, child, [create_image_file(size)]).json()

    assert fetch_image(client, scan["pages"][0]["imagePath"]).size == expected_size


@pytest.mark.parametrize("mode", ["L", "CMYK"])
def test_page_is_stored_as_rgb(client, child, mode):
    scan = upload_scan(client, child, [create_image_file(mode=mode)]).json()

    assert fetch_image(client, scan["pages"][0]["imagePath"]).mode == "RGB"


@pytest.mark.parametrize(
    ("pages", "expected_status", "expected_code"),
    [
        pytest.param([], 422, "invalid_request", id="no page"),
        pytest.param([b""], 422, "invalid_image", id="empty file"),
        pytest.param([b"%PDF-1.7"], 422, "invalid_image", id="not an image"),
        pytest.param([create_image_file(image_format="PNG")], 422, "invalid_image", id="PNG"),
        pytest.param([PAGE, PAGE[:-500]], 422, "invalid_image", id="second page truncated"),
        pytest.param([PAGE] * 5, 422, "too_many_pages", id="fifth page"),
        pytest.param([declare_size(PAGE, 8000, 5001)], 413, "image_too_large", id="above 40 megapixels"),
        pytest.param([declare_size(PAGE, 60000, 60000)], 413, "image_too_large", id="above Pillow's limit"),
    ],
)
def test_invalid_upload_is_refused_and_not_stored(
    client, child, context, pages, expected_status, expected_code
):
    response = upload_scan(client, child, pages)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert client.get(f"/children/{child.id}/scans").json()["scans"] == []
    assert list_media_files(context) == []


def test_progressive_page_above_13_megapixels_is_refused(client, child):
    page = create_image_file((4000, 3251), mode="L", progressive=True)

    assert upload_scan(client, child, [page]).json()["code"] == "image_too_large"


def test_refusal_names_the_invalid_page(client, child):
    assert upload_scan(client, child, [PAGE, b"text"]).json()["details"] == {"pageIndex": 1}


def test_oversized_body_is_refused_and_not_stored(client, child, context):
    response = upload_scan(client, child, [PAGE + bytes(MAX_UPLOAD_BYTES)])

    assert response.status_code == 413
    assert list_media_files(context) == []


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::PIL.Image.DecompressionBombWarning")
@given(st.dictionaries(st.integers(0, 800), st.integers(0, 255), min_size=1, max_size=4))
def test_corrupt_jpeg_is_either_normalized_or_refused(bytes_by_offset):
    content = bytearray(create_image_file((64, 64), exif=create_exif(orientation=6)))
    for offset, value in bytes_by_offset.items():
        content[offset] = value

    try:
        jpeg = normalize_page(BytesIO(content), page_index=0)
    except ApiError:
        return

    assert Image.open(BytesIO(jpeg.content)).size == (jpeg.width, jpeg.height)


def test_repeated_upload_returns_the_scan_without_a_second_charge(client, child, scan_id, task_queue):
    task_queue.run_pending_tasks()

    response = upload_scan(client, child, scan_id=scan_id)

    assert response.json()["status"] == "marked"
    assert task_queue.pending_tasks == []
    assert fetch_scan_usage(client)["remaining"] == 9


def test_repeated_upload_needs_no_quota(client, session, account, child, scan_id):
    add_used_scans(session, account, 9)

    assert upload_scan(client, child, scan_id=scan_id).status_code == 202


def test_upload_without_quota_is_refused_and_not_stored(client, session, account, child, context):
    add_used_scans(session, account, 10)

    assert upload_scan(client, child).json()["code"] == "quota_exceeded"
    assert list_media_files(context) == []


def test_scan_id_of_another_account_is_refused(client, session, child, context):
    other_scan = create_scan(session, create_child(session, create_account(session)))

    assert upload_scan(client, child, scan_id=other_scan.id).status_code == 404
    assert list_media_files(context) == []


def test_upload_for_a_child_of_another_account_is_refused(client, session):
    assert upload_scan(client, create_child(session, create_account(session))).status_code == 404


def test_upload_for_an_archived_child_is_refused(client, session, account, child):
    # The Free plan archives a second child.
    archived_child = create_child(session, account)

    assert upload_scan(client, archived_child).json()["code"] == "child_archived"
