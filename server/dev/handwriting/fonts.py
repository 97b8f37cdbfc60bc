from dataclasses import dataclass
from functools import cache
from pathlib import Path

from PIL import ImageFont

NODE_MODULES_DIRECTORY = Path(__file__).parents[3] / "node_modules"
# The Latin fonts supply Latin-1 and the minus sign, and the Chinese fonts the rest.
LAST_LATIN_CHARACTER = "ÿ"


@cache
def load_font(relative_path: str, size_px: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(NODE_MODULES_DIRECTORY / relative_path, size_px)


@dataclass(frozen=True)
class Typeface:
    latin_path: str
    chinese_path: str

    def get_font(self, character: str, size_px: int) -> ImageFont.FreeTypeFont:
        is_latin = character <= LAST_LATIN_CHARACTER or character == "−"
        return load_font(self.latin_path if is_latin else self.chinese_path, size_px)


PRINT_TYPEFACE = Typeface(
    "@expo-google-fonts/nunito/400Regular/Nunito_400Regular.ttf",
    "@expo-google-fonts/noto-sans-hk/400Regular/NotoSansHK_400Regular.ttf",
)
HANDWRITING_TYPEFACES = [
    Typeface(latin_path, "@fontsource/lxgw-wenkai/files/lxgw-wenkai-latin-500-normal.woff")
    for latin_path in [
        "@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf",
        "@expo-google-fonts/gochi-hand/400Regular/GochiHand_400Regular.ttf",
        "@expo-google-fonts/kalam/400Regular/Kalam_400Regular.ttf",
    ]
]
