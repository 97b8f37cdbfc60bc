import pytest

from leklek.tutor.guard.notation import convert_to_plain_notation


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (r"What is $6 \times 7$?", "What is 6 × 7?"),
        (r"\(\frac{3}{4} \div 2\)", "3/4 ÷ 2"),
        (r"$$2\dfrac{1}{3}$$", "2 1/3"),
        (r"\frac12", "1/2"),
        (r"\frac{-b \pm \sqrt{b^{2} - 4ac}}{2a}", "(-b ± √(b^2 - 4ac))/(2a)"),
        (r"\left(x^{n+1}\right)", "(x^(n+1))"),
        (r"\boxed{12\text{ cm}}", "12 cm"),
        (r"1{,}512", "1,512"),
        (r"90^\circ and 45^{\circ}", "90° and 45°"),
        (r"25\%", "25%"),
        ("**6 + 7** and *you*", "6 + 7 and you"),
        ("See [this](https://example.com) ![x](https://example.com/x.png)", "See this "),
        ("## Step one", "Step one"),
    ],
)
def test_markup_becomes_plain_notation(text, expected):
    assert convert_to_plain_notation(text) == expected


@pytest.mark.parametrize(
    "text", ["$5 and $3", "$5+$3", "有$5，用了$3。", "HK$5 or HK$ 6", "3*4*5", "I _ to _ school"]
)
def test_plain_text_is_unchanged(text):
    assert convert_to_plain_notation(text) == text
