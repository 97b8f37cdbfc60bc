"""Draw one line of text, printed or handwritten. `3/4`, `x^2` and `√9` are drawn as on paper."""

import re
from random import Random

from PIL import Image, ImageDraw, ImageOps

from dev.handwriting.fonts import HANDWRITING_TYPEFACES, PRINT_TYPEFACE, Typeface

PRINT_COLOR = "#1c1c20"
# Blue ink, black ink and pencil.
HANDWRITING_COLORS = ["#27397a", "#2b2b33", "#4c4f58"]
TERM = r"\d* \( (?: [^()] | \([^()]+\) )+ \) | \d*[a-z]\b | \d+"
TOKEN_PATTERN = re.compile(
    rf"""
    (?P<fraction> (?<![A-Za-z]) (?:{TERM}) / (?:{TERM}) )
    | \^ (?P<exponent> \d+ )
    | √ (?P<radicand> \d+ )
    | .
    """,
    re.VERBOSE,
)
# Lengths below are multiples of the font size.
FRACTION_SCALE = 0.85
FRACTION_BAR_HEIGHT = 0.33
FRACTION_PADDING = 0.14
EXPONENT_SCALE = 0.65
EXPONENT_RISE = 0.42
# The corners of a root sign, to the right of and above the start of its baseline.
ROOT_SIGN_POINTS = [(0.08, 0.3), (0.18, 0.38), (0.32, 0), (0.52, 0.85)]
ROOT_SIGN_WIDTH = 0.62
MAX_SIZE_JITTER = 0.07
MAX_BASELINE_JITTER = 0.04
MAX_ROTATION_JITTER_DEGREES = 6


class TextWriter:
    def __init__(self, typeface: Typeface = PRINT_TYPEFACE, color: str = PRINT_COLOR) -> None:
        self.typeface = typeface
        self.color = color

    def measure_text(self, text: str, size_px: int) -> float:
        """Return the width of `text` with its fractions unstacked."""
        return sum(self.typeface.get_font(character, size_px).getlength(character) for character in text)

    def write_text(self, image: Image.Image, text: str, x: float, baseline_y: float, size_px: int) -> float:
        """Draw `text` from `x` and return the x at which it ends."""
        for token in TOKEN_PATTERN.finditer(text):
            if token["fraction"]:
                x = self._write_fraction(image, token["fraction"], x, baseline_y, size_px)
            elif token["exponent"]:
                raised_y = baseline_y - EXPONENT_RISE * size_px
                x = self.write_text(image, token["exponent"], x, raised_y, round(EXPONENT_SCALE * size_px))
            elif token["radicand"]:
                x = self._write_root(image, token["radicand"], x, baseline_y, size_px)
            else:
                self._draw_glyph(image, token[0], x, baseline_y, size_px)
                x += self.measure_text(token[0], size_px)
        return x

    def draw_rule(self, image: Image.Image, left: float, right: float, y: float) -> None:
        ImageDraw.Draw(image).line([(left, y), (right, y)], self.color, width=2)

    def _write_fraction(
        self, image: Image.Image, fraction: str, x: float, baseline_y: float, size_px: int
    ) -> float:
        numerator, denominator = (
            term[1:-1] if term.startswith("(") else term for term in fraction.split("/")
        )
        digit_size_px = round(size_px * FRACTION_SCALE)
        padding = size_px * FRACTION_PADDING
        width = self.measure_text(max(numerator, denominator, key=len), digit_size_px) + 2 * padding
        bar_y = baseline_y - size_px * FRACTION_BAR_HEIGHT
        self.draw_rule(image, x, x + width, bar_y)
        for digits, y in [(numerator, bar_y - padding), (denominator, bar_y + digit_size_px - padding / 2)]:
            left = x + (width - self.measure_text(digits, digit_size_px)) / 2
            self.write_text(image, digits, left, y, digit_size_px)
        return x + width

    def _write_root(
        self, image: Image.Image, radicand: str, x: float, baseline_y: float, size_px: int
    ) -> float:
        right = self.write_text(image, radicand, x + ROOT_SIGN_WIDTH * size_px, baseline_y, size_px)
        points = [(x + run * size_px, baseline_y - rise * size_px) for run, rise in ROOT_SIGN_POINTS]
        ImageDraw.Draw(image).line([*points, (right, points[-1][1])], self.color, width=3)
        return right

    def _draw_glyph(
        self, image: Image.Image, character: str, x: float, baseline_y: float, size_px: int
    ) -> None:
        font = self.typeface.get_font(character, size_px)
        ImageDraw.Draw(image).text((x, baseline_y), character, self.color, font, anchor="ls")


class HandWriter(TextWriter):
    """Varies each glyph's size, baseline and angle. `seed` also selects the typeface and the colour."""

    def __init__(self, seed: int) -> None:
        self._random = Random(seed)
        typeface = HANDWRITING_TYPEFACES[seed % len(HANDWRITING_TYPEFACES)]
        super().__init__(typeface, self._random.choice(HANDWRITING_COLORS))

    def write_text(self, image: Image.Image, text: str, x: float, baseline_y: float, size_px: int) -> float:
        # A child writes the remainder sign as three separate dots. One typeface has no minus sign.
        return super().write_text(image, text.replace("…", "...").replace("−", "-"), x, baseline_y, size_px)

    def _sample_jitter(self, maximum: float) -> float:
        return self._random.uniform(-maximum, maximum)

    def _draw_glyph(
        self, image: Image.Image, character: str, x: float, baseline_y: float, size_px: int
    ) -> None:
        # The glyph's origin is the centre of the mask, so scaling and rotation leave it fixed.
        mask = Image.new("L", (4 * size_px, 4 * size_px))
        font = self.typeface.get_font(character, size_px)
        ImageDraw.Draw(mask).text((2 * size_px, 2 * size_px), character, 255, font, anchor="ls")
        mask = mask.rotate(self._sample_jitter(MAX_ROTATION_JITTER_DEGREES), Image.Resampling.BICUBIC)
        mask = ImageOps.scale(mask, 1 + self._sample_jitter(MAX_SIZE_JITTER))
        y = baseline_y + size_px * self._sample_jitter(MAX_BASELINE_JITTER)
        image.paste(self.color, (round(x - mask.width / 2), round(y - mask.height / 2)), mask)
