from fractions import Fraction

import cn2an
import pytest
from hypothesis import given
from hypothesis import strategies as st
from num2words import num2words

from leklek.tutor.language.tokens import tokenize_text


def read_values(text):
    return [token.value for token in tokenize_text(text).numbers]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("係咪８３呀", "83"),
        ("Eighty three", "83"),
        ("捌拾叁", "83"),
        ("8\u200b3", "83"),
        ("廿五", "25"),
        ("兩百零五", "205"),
        ("1,512.50", "1512.5"),
        ("9 000", "9000"),
        (".5", "1/2"),
        ("2½", "5/2"),
        ("2 1/3", "7/3"),
        ("二又三分之一", "7/3"),
        ("4分之3", "3/4"),
        ("three quarters", "3/4"),
        ("two and a half", "5/2"),
        ("nought point five", "1/2"),
        ("零點二五", "1/4"),
        ("25 per cent", "1/4"),
        ("百分之二十五", "1/4"),
        ("x = −3", "-3"),
        ("negative three", "-3"),
        ("負三", "-3"),
        ("6 − 3", "6 3"),
        ("six minus three", "6 3"),
        ("3²", "3 2"),
        ("七八五十六", "7 8 56"),
        ("13，100", "13 100"),
        ("someone often", ""),
    ],
)
def test_numbers_are_read_in_any_spelling(text, expected):
    assert read_values(text) == [Fraction(value) for value in expected.split()]


@pytest.mark.parametrize(
    "text", ["7……1", "7 R 1", "7r1", "7餘1", "seven remainder one", "7 with a remainder of 1"]
)
def test_remainder_spellings_are_equal(text):
    assert tokenize_text(text).keys == tokenize_text("7…1").keys


@given(st.integers(0, 99_999_999), st.sampled_from([num2words, cn2an.an2cn, "{:,}".format]))
def test_any_spelt_integer_is_read_back(value, spell_number):
    assert read_values(f"so {spell_number(value)}!") == [value]


@given(st.text("0123456789 ./,%-又分之點零一二十百千萬億負rahlf²½") | st.text())
def test_tokens_cover_any_text(raw_text):
    source = tokenize_text(raw_text)
    covered_text = "".join(source.text[token.start : token.end] for token in source.tokens)
    assert covered_text.replace(" ", "") == source.text.replace(" ", "")
