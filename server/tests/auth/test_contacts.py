from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from leklek.auth.contacts import normalize_contact
from leklek.core.errors import ApiError


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("51234567", "+85251234567"),
        (" 5123 4567 ", "+85251234567"),
        ("5123-4567", "+85251234567"),
        ("５１２３　４５６７", "+85251234567"),
        ("＋８５２ 5123 4567", "+85251234567"),
        ("(852) 5123 4567", "+85251234567"),
        ("+44 7400 123456", "+447400123456"),
        (" Mum@Example.COM ", "mum@example.com"),
        ("ｍｕｍ＠ｅｘａｍｐｌｅ．ｃｏｍ", "mum@example.com"),
    ],
)
def test_each_spelling_gives_the_same_contact(text, expected):
    assert normalize_contact(text) == expected


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("", "invalid_phone"),
        ("1234", "invalid_phone"),
        ("2123 4567", "invalid_phone"),
        ("mum@", "invalid_email"),
        ("mum@example.com\r\nBcc: other@example.com", "invalid_email"),
    ],
)
def test_invalid_contact_is_refused(text, expected_code):
    with pytest.raises(ApiError) as raised:
        normalize_contact(text)

    assert raised.value.code == expected_code


@given(st.text(max_size=40) | st.emails() | st.from_regex(r"\+?[0-9 ]{6,14}", fullmatch=True))
def test_normalization_is_idempotent_or_refuses(text):
    contact = None
    with suppress(ApiError):
        contact = normalize_contact(text)

    assert contact is None or normalize_contact(contact) == contact
