"""Dark lines and pale tints, which also print well in black and white."""

from reportlab.lib.colors import HexColor

from leklek.core.school import Subject

INK = HexColor("#2B2140")
SECONDARY_INK = HexColor("#5C4F77")
RULE = HexColor("#C9C3D6")
WHITE = HexColor("#FFFFFF")
BLACK = HexColor("#000000")
CORAL = HexColor("#FF8A7E")
PINK = HexColor("#FFB3A8")
YELLOW = HexColor("#FFC857")
BLUE = HexColor("#6FC1FF")
GREEN = HexColor("#6CE2B6")
SUBJECT_TINTS = {
    Subject.MATHS: HexColor("#DCEFFF"),
    Subject.ENGLISH: HexColor("#DDF7EB"),
    Subject.CHINESE: HexColor("#FFE8E4"),
}
