"""The topic catalogue, loaded from one YAML file per subject in `topics/`."""

from functools import cache
from importlib.resources import files

import yaml
from pydantic import BaseModel, ConfigDict

from leklek.core.locale import Locale, LocalizedText
from leklek.core.school import Grade, Subject


class Topic(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")

    code: str
    subject: Subject
    grade_from: Grade
    grade_to: Grade
    name_en: str
    name_zh: str
    # The Education Bureau's learning units, such as "2N3". Only primary Maths has them.
    unit_codes: tuple[str, ...] = ()
    # The grades that practise this topic when a child has no marked work yet.
    core_grades: tuple[Grade, ...] = ()

    def get_name(self, locale: Locale) -> str:
        return LocalizedText(self.name_en, self.name_zh).get_text(locale)


@cache
def _load_topics() -> dict[str, Topic]:
    topics = {}
    for subject in Subject:
        source = files("leklek.curriculum").joinpath(f"topics/{subject}.yaml").read_text(encoding="utf-8")
        for entry in yaml.safe_load(source):
            topics[entry["code"]] = Topic(subject=subject, **entry)
    return topics


def get_topic(code: str) -> Topic:
    """Return the topic with `code`; raise KeyError if the catalogue has none."""
    return _load_topics()[code]


def find_topic(code: str) -> Topic | None:
    return _load_topics().get(code)


def get_general_topic(subject: Subject) -> Topic:
    """Return the fallback topic for an item that fits no other topic of `subject`."""
    return get_topic(f"{subject}.general")


def list_topics(subject: Subject, grade: Grade | None = None) -> list[Topic]:
    """Return the topics of `subject` in teaching order; with `grade`, only those whose range includes it."""
    return [
        topic
        for topic in _load_topics().values()
        if topic.subject == subject and (grade is None or topic.grade_from <= grade <= topic.grade_to)
    ]


def list_core_topics(subject: Subject, grade: Grade) -> list[Topic]:
    return [topic for topic in list_topics(subject) if grade in topic.core_grades]
