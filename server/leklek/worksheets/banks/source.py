"""The format of a bank file. Every text may use `{keyword}`, which each question supplies."""

from functools import cache
from pathlib import Path

import yaml
from pydantic import BaseModel, ConfigDict

from leklek.core.locale import LocalizedText
from leklek.core.school import Grade

TOPICS_DIRECTORY = Path(__file__).parent / "topics"


class SourceModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class Case(SourceModel):
    """One outcome of the bank's clue question."""

    clue_answers: tuple[str, ...]
    finding: LocalizedText
    # Leads from the finding to the answer without stating it.
    hint: LocalizedText | None = None


class QuestionSource(SourceModel):
    text: str
    # The first is the key; the rest are accepted too.
    answers: tuple[str, ...]
    # Wrong options, which are printed with the key.
    distractors: tuple[str, ...] = ()
    case: str = "default"
    keyword: str = ""
    # Replaces the case's hint.
    hint: LocalizedText | None = None


class BankSource(SourceModel):
    """A question is solved in two steps: find its clue, then use the clue to answer."""

    instruction: LocalizedText
    clue_question: LocalizedText
    clue_hint: LocalizedText
    answer_question: LocalizedText
    cases: dict[str, Case]
    questions_by_first_grade: dict[Grade, tuple[QuestionSource, ...]]


def list_bank_topics() -> list[str]:
    return sorted(path.stem for path in TOPICS_DIRECTORY.glob("*.yaml"))


@cache
def read_bank_source(topic_code: str) -> BankSource:
    text = (TOPICS_DIRECTORY / f"{topic_code}.yaml").read_text(encoding="utf-8")
    return BankSource.model_validate(yaml.safe_load(text))
