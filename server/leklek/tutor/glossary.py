"""Answers "what does denominator mean?" from glossary.yaml."""

import re
from functools import cache
from importlib.resources import files

import yaml

from leklek.core.locale import LocalizedText
from leklek.tutor.language.patterns import compile_phrases
from leklek.tutor.language.tokens import normalize_text

DEFINITION_REQUEST = compile_phrases(
    r"""
      \b(?:what'?s|what\s(?:is|are)|what\s.*mean\w*|meaning)\b | [咩乜]嘢?[係叫意] | 係[咩乜]
    | [甚什]麼[是叫意] | 是[甚什]麼
    """
)


@cache
def load_definitions() -> dict[str, LocalizedText]:
    entries = yaml.safe_load(files(__package__).joinpath("glossary.yaml").read_text(encoding="utf-8"))
    return {term: LocalizedText(*pair) for terms, pair in entries.items() for term in terms.split(", ")}


def find_definition(message: str) -> LocalizedText | None:
    """Return the definition of the longest term that `message` asks about: 面積 rather than 積."""
    text = normalize_text(message)
    if not DEFINITION_REQUEST.search(text):
        return None
    terms = [term for term in load_definitions() if re.search(f"(?<![a-z]){term}s?(?![a-z])", text)]
    return load_definitions()[max(terms, key=len)] if terms else None
