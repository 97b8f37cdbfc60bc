"""Marks a scan's pages: our own worksheets against their keys, and the rest through the pipeline."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from PIL.Image import Image
from sqlalchemy.orm import Session

from leklek.context import AppContext
from leklek.marking.types import MarkingOptions, PageResult
from leklek.scans.models import Scan
from leklek.scans.page_marker import PageMarker
from leklek.worksheets.models import AnsweredPage, Worksheet
from leklek.worksheets.repository import find_worksheet_by_code


@dataclass(frozen=True)
class WorksheetPage:
    worksheet: Worksheet
    page_index: int


def recognize_worksheet_page(context: AppContext, scan: Scan, image: Image) -> WorksheetPage | None:
    """Return the page that `image` shows, if it is from a worksheet of the scan's own account."""
    code = context.services.page_marker.read_page_code(image)
    if code is None:
        return None
    with context.create_session() as session:
        worksheet = find_worksheet_by_code(session, scan.child.account_id, code.worksheet_code)
    if worksheet is None or code.page_index >= len(worksheet.pages):
        return None
    return WorksheetPage(worksheet, code.page_index)


def mark_scan_pages(
    marker: PageMarker,
    images: Sequence[Image],
    worksheet_pages: Sequence[WorksheetPage | None],
    options: MarkingOptions,
) -> list[PageResult]:
    pairs = list(zip(images, worksheet_pages, strict=True))
    homework_images = [image for image, page in pairs if page is None]
    homework_results = iter(marker.mark_pages(homework_images, options) if homework_images else [])
    return [
        _mark_worksheet_page(marker, image, page, options) if page else next(homework_results)
        for image, page in pairs
    ]


def link_worksheet_pages(
    session: Session, scan: Scan, worksheet_pages: Sequence[WorksheetPage | None]
) -> None:
    """Record which worksheets the scan answers."""
    for scan_page_index, page in enumerate(worksheet_pages):
        # A sibling's worksheet is deleted with the sibling, which may have happened during marking.
        if page and session.get(Worksheet, page.worksheet.id):
            session.add(
                AnsweredPage(
                    scan_id=scan.id,
                    scan_page_index=scan_page_index,
                    worksheet_id=page.worksheet.id,
                    worksheet_page_index=page.page_index,
                )
            )


def _mark_worksheet_page(
    marker: PageMarker, image: Image, page: WorksheetPage, options: MarkingOptions
) -> PageResult:
    worksheet = page.worksheet
    sheet_options = replace(options, subject=worksheet.subject, grade=worksheet.grade)
    return marker.mark_sheet_page(image, worksheet.pages[page.page_index], worksheet.questions, sheet_options)
