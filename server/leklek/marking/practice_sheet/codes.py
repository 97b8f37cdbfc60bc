"""The text of a page's QR code. It is random, so it holds no personal data."""

import re
import secrets
import string
from dataclasses import dataclass

# Capitals and digits fit QR's compact mode, whose larger modules survive a blurred photo.
CODE_ALPHABET = string.ascii_uppercase + string.digits
CODE_LENGTH = 12
PAGE_CODE_PATTERN = re.compile(r"LEKLEK:(?P<worksheet_code>[A-Z0-9]{1,32}):(?P<page_index>[0-9])")


@dataclass(frozen=True)
class PageCode:
    worksheet_code: str
    page_index: int


def generate_worksheet_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def format_page_code(code: PageCode) -> str:
    return f"LEKLEK:{code.worksheet_code}:{code.page_index}"


def parse_page_code(text: str) -> PageCode | None:
    match = PAGE_CODE_PATTERN.fullmatch(text)
    return PageCode(match["worksheet_code"], int(match["page_index"])) if match else None
