"""Recognize a worksheet page in a photo, and map the page's millimetres to the photo's pixels."""

import math
from dataclasses import dataclass

import cv2
import numpy as np
import zxingcpp
from cv2.typing import MatLike
from PIL.Image import Image

from leklek.marking.ocr.geometry import Pixels
from leklek.marking.ocr.ink import erase_red_ink
from leklek.marking.ocr.orientation import Rotation
from leklek.marking.practice_sheet.codes import PageCode, parse_page_code
from leklek.marking.practice_sheet.types import PageLayout, Rectangle
from leklek.marking.types import BoundingBox

# One corner may be under a thumb or outside the photo.
MIN_MARKER_COUNT = 3
# A page that fills a 2,000 px photo has a little less, so a crop loses no detail.
PIXELS_PER_MM = 8


def read_page_code(image: Image) -> PageCode | None:
    barcodes = zxingcpp.read_barcodes(
        image.convert("L"), zxingcpp.BarcodeFormats(zxingcpp.BarcodeFormat.QRCode)
    )
    return next(filter(None, (parse_page_code(barcode.text) for barcode in barcodes)), None)


def get_corners(area: Rectangle) -> MatLike:
    """Return the corners clockwise from the top left, as OpenCV lists a marker's."""
    right, bottom = area.left + area.width, area.top + area.height
    return np.array([[[area.left, area.top], [right, area.top], [right, bottom], [area.left, bottom]]], float)


@dataclass(frozen=True)
class AlignedPage:
    gray_photo: Pixels
    page_to_photo: MatLike

    @property
    def rotation_degrees(self) -> int:
        """The clockwise quarter turn that makes the photo upright."""
        top_left, top_right, _, _ = cv2.perspectiveTransform(
            get_corners(Rectangle(0, 0, 1, 1)), self.page_to_photo
        )[0]
        run, fall = top_right - top_left
        return -90 * round(math.degrees(math.atan2(fall, run)) / 90) % 360

    def crop_area(self, area: Rectangle) -> Pixels:
        """Return `area` as if it had been photographed from straight above."""
        crop_to_page = np.array(
            [[1 / PIXELS_PER_MM, 0, area.left], [0, 1 / PIXELS_PER_MM, area.top], [0, 0, 1]]
        )
        return cv2.warpPerspective(
            self.gray_photo,
            self.page_to_photo @ crop_to_page,
            (round(area.width * PIXELS_PER_MM), round(area.height * PIXELS_PER_MM)),
            flags=cv2.INTER_CUBIC | cv2.WARP_INVERSE_MAP,
            borderMode=cv2.BORDER_REPLICATE,
        )

    def locate_area(self, area: Rectangle) -> BoundingBox:
        """Return where `area` is on the upright photo."""
        height, width = self.gray_photo.shape
        rotation = Rotation(self.rotation_degrees, width, height)
        corners = cv2.transform(
            cv2.perspectiveTransform(get_corners(area), self.page_to_photo), rotation.matrix
        )
        fractions = np.clip(corners[0] / rotation.canvas_size, 0, 1)
        return BoundingBox(*fractions.min(axis=0).tolist(), *np.ptp(fractions, axis=0).tolist())


def align_page(image: Image, layout: PageLayout) -> AlignedPage | None:
    """Return None if too few of the page's corner markers are in the photo."""
    gray_photo = erase_red_ink(np.asarray(image.convert("RGB")))
    parameters = cv2.aruco.DetectorParameters()
    parameters.cornerRefinementMethod = cv2.aruco.CORNER_REFINE_SUBPIX
    detector = cv2.aruco.ArucoDetector(cv2.aruco.getPredefinedDictionary(cv2.aruco.DICT_4X4_50), parameters)
    detected_corners, detected_ids, _ = detector.detectMarkers(gray_photo)
    if not detected_corners:
        return None
    corners_by_id = dict(zip(detected_ids.ravel().tolist(), detected_corners, strict=True))
    markers = [marker for marker in layout.markers if marker.marker_id in corners_by_id]
    if len(markers) < MIN_MARKER_COUNT:
        return None
    page_to_photo, _ = cv2.findHomography(
        np.hstack([get_corners(marker.area) for marker in markers]),
        np.hstack([corners_by_id[marker.marker_id] for marker in markers]),
    )
    return AlignedPage(gray_photo, page_to_photo)
