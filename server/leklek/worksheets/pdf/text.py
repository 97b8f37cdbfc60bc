"""Text in Nunito, with Noto Sans HK for the characters that Nunito lacks."""

from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from itertools import groupby
from typing import Final

from reportlab.lib.colors import Color
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

from leklek.worksheets.pdf.colors import INK
from leklek.worksheets.pdf.elements import Surface

REGULAR_FONT = "Nunito_500Medium"
BOLD_FONT = "Nunito_800ExtraBold"
CHINESE_FONT = "NotoSansHK_400Regular"
# In font sizes.
LINE_HEIGHT = 1.25
BASELINE_DROP = 0.36
# The Chinese font ships in one weight, so bold is drawn by stroking the outline as well as filling it.
BOLD_OUTLINE_WIDTH = 0.03
FILL_AND_STROKE_MODE: Final = 2


@cache
def load_font(name: str) -> TTFont:
    with files("leklek.worksheets.pdf").joinpath(f"fonts/{name}.ttf").open("rb") as font_file:
        font = TTFont(name, font_file)
    registerFont(font)
    return font


def has_glyph(font_name: str, character: str) -> bool:
    return ord(character) in load_font(font_name).face.charToGlyph


def is_printable(text: str) -> bool:
    return all(has_glyph(REGULAR_FONT, character) or has_glyph(CHINESE_FONT, character) for character in text)


@dataclass(frozen=True)
class Text:
    text: str
    size: float
    is_bold: bool = False
    color: Color = INK
    # How far an exponent is raised above the axis.
    rise: float = 0

    @property
    def width(self) -> float:
        return sum(self._get_font(character).stringWidth(character, self.size) for character in self.text)

    @property
    def height(self) -> float:
        return LINE_HEIGHT * self.size + 2 * self.rise

    def draw(self, surface: Surface, left: float, axis_y: float) -> None:
        canvas = surface.canvas
        baseline_y = axis_y + BASELINE_DROP * self.size - self.rise
        for font, characters in groupby(self.text, self._get_font):
            run = "".join(characters)
            is_outlined = self.is_bold and font.fontName == CHINESE_FONT
            canvas.saveState()
            canvas.setFont(font.fontName, self.size)
            canvas.setFillColor(self.color)
            canvas.setStrokeColor(self.color)
            canvas.setLineWidth(BOLD_OUTLINE_WIDTH * self.size)
            canvas.drawString(left, baseline_y, run, mode=FILL_AND_STROKE_MODE if is_outlined else None)
            canvas.restoreState()
            left += font.stringWidth(run, self.size)

    def _get_font(self, character: str) -> TTFont:
        latin_font = BOLD_FONT if self.is_bold else REGULAR_FONT
        return load_font(latin_font if has_glyph(latin_font, character) else CHINESE_FONT)
