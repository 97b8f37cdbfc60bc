"""Page images in the media store."""

from leklek.core.errors import ApiError, ErrorCode
from leklek.core.media import MediaStore, get_child_prefix
from leklek.scans.images import Jpeg
from leklek.scans.models import Scan, ScanPage


def get_scan_prefix(scan: Scan) -> str:
    return f"{get_child_prefix(scan.child.account_id, scan.child.id)}/scans/{scan.id}"


def write_page(
    media: MediaStore, scan: Scan, page_index: int, jpeg: Jpeg, rotation_degrees: int = 0
) -> ScanPage:
    """Store a page. Each rotation has its own key, so a repeated attempt never turns a page twice.

    Call it while the transaction holds the scan's row: a concurrent deletion then finds the file.
    """
    image_key = f"{get_scan_prefix(scan)}/page-{page_index}-{rotation_degrees}.jpg"
    media.write_file(image_key, jpeg.content)
    return ScanPage(image_key, jpeg.width, jpeg.height, rotation_degrees)


def read_page(media: MediaStore, scan: Scan, page_index: int) -> bytes:
    try:
        return media.get_path(scan.page_image_keys[page_index]).read_bytes()
    except (IndexError, FileNotFoundError):
        raise ApiError(ErrorCode.NOT_FOUND, f"page {page_index} of scan {scan.id} does not exist") from None
