"""Reads phrases.yaml."""

from dataclasses import dataclass
from functools import cache
from importlib.resources import files

import yaml

from leklek.core.locale import Locale, LocalizedText
from leklek.core.school import Grade

STAGE_BY_GRADE_PREFIX = {"K": "kindergarten", "P": "default", "S": "secondary"}


@cache
def load_phrases() -> dict[str, dict[str, list[LocalizedText]]]:
    """Return each phrase's variants, by name and then by school stage."""
    phrases = yaml.safe_load(files(__package__).joinpath("phrases.yaml").read_text(encoding="utf-8"))
    return {
        name: {stage: [LocalizedText(*pair) for pair in pairs] for stage, pairs in pairs_by_stage.items()}
        for name, pairs_by_stage in phrases.items()
    }


@dataclass(frozen=True)
class Phrasebook:
    """The phrases of one reply. Consecutive values of `reply_index` select different variants."""

    locale: Locale
    grade: Grade
    reply_index: int

    def list_variants(self, name: str) -> list[LocalizedText]:
        variants_by_stage = load_phrases()[name]
        return variants_by_stage.get(STAGE_BY_GRADE_PREFIX[self.grade[0]], variants_by_stage["default"])

    def format_phrase(self, name: str, **values: str) -> str:
        variants = self.list_variants(name)
        return variants[self.reply_index % len(variants)].format_text(self.locale, **values)
