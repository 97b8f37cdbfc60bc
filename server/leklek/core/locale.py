from dataclasses import dataclass
from enum import StrEnum


class Locale(StrEnum):
    EN = "en"
    ZH_HANT = "zh-Hant"


@dataclass(frozen=True)
class LocalizedText:
    """User-facing text in both languages."""

    en: str
    zh: str

    def get_text(self, locale: Locale) -> str:
        return self.en if locale is Locale.EN else self.zh

    def format_text(self, locale: Locale, **values: object) -> str:
        """Return the text with its `str.format` fields filled from `values`."""
        return self.get_text(locale).format(**values)
