"""Decoding, validation and resizing of page images."""

import math
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from leklek.core.errors import ApiError, ErrorCode
from leklek.marking.types import BoundingBox

# Read from the header, so that a small file cannot decode into gigabytes.
MAX_PIXEL_COUNT = 40_000_000
# A progressive JPEG is buffered at full size before it is scaled, at up to 8 bytes a pixel.
MAX_PROGRESSIVE_PIXEL_COUNT = 13_000_000
# The app's own size and quality, so that encoding its pages a second time changes little.
PAGE_LONG_EDGE_PX = 2000
JPEG_QUALITY = 80
# Sharp in a list row on a 3x screen.
THUMBNAIL_LONG_EDGE_PX = 240
# Fraction of the page width around a crop, because handwriting strays outside its box.
CROP_MARGIN_RATIO = 0.015


@dataclass(frozen=True)
class Jpeg:
    content: bytes
    width: int
    height: int


def encode_jpeg(image: Image.Image) -> Jpeg:
    """Encode the pixels alone. A comment is the only metadata that Pillow copies by default."""
    buffer = BytesIO()
    image.convert("RGB").save(buffer, "JPEG", quality=JPEG_QUALITY, comment=b"")
    return Jpeg(buffer.getvalue(), image.width, image.height)


def shrink_image(image: Image.Image, long_edge_px: int) -> Image.Image:
    """Like `Image.thumbnail`, which rounds a very thin image down to zero pixels."""
    scale = long_edge_px / max(image.size)
    if scale >= 1:
        return image
    size = (max(round(image.width * scale), 1), max(round(image.height * scale), 1))
    # The JPEG decoder does most of the scaling, which saves time and memory.
    image.draft(None, size)
    return image.resize(size)


def normalize_page(file: BinaryIO, page_index: int) -> Jpeg:
    """Return an uploaded JPEG turned by its EXIF orientation, within the page size and without metadata."""
    details: dict[str, str | int] = {"pageIndex": page_index}
    try:
        image = Image.open(file, formats=["JPEG"])
        max_pixel_count = MAX_PROGRESSIVE_PIXEL_COUNT if "progressive" in image.info else MAX_PIXEL_COUNT
        if image.width * image.height > max_pixel_count:
            raise Image.DecompressionBombError
        return encode_jpeg(ImageOps.exif_transpose(shrink_image(image, PAGE_LONG_EDGE_PX)))
    except Image.DecompressionBombError:
        message = (
            f"pages[{page_index}] has more than {MAX_PIXEL_COUNT} pixels,"
            f" or {MAX_PROGRESSIVE_PIXEL_COUNT} if it is progressive"
        )
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, message, details) from None
    # Besides OSError, Pillow raises several built-in types for a corrupt EXIF block.
    except Exception as error:
        message = f"pages[{page_index}] is not a complete JPEG image"
        raise ApiError(ErrorCode.INVALID_IMAGE, message, details) from error


def decode_image(content: bytes) -> Image.Image:
    return Image.open(BytesIO(content)).convert("RGB")


def create_thumbnail(content: bytes) -> bytes:
    return encode_jpeg(shrink_image(Image.open(BytesIO(content)), THUMBNAIL_LONG_EDGE_PX)).content


def create_crop(content: bytes, box: BoundingBox) -> bytes:
    image = Image.open(BytesIO(content))
    margin = math.ceil(image.width * CROP_MARGIN_RATIO)
    left = max(box.x * image.width - margin, 0)
    top = max(box.y * image.height - margin, 0)
    right = min((box.x + box.w) * image.width + margin, image.width)
    bottom = min((box.y + box.h) * image.height + margin, image.height)
    return encode_jpeg(image.crop((left, top, right, bottom))).content
