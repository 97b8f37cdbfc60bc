"""Loads at start what the first requests would otherwise wait for: SymPy, grammar, wording and fonts."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib import import_module
from itertools import product
from random import Random

from fastapi import FastAPI

from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.curriculum.catalog import list_topics
from leklek.marking.practice_sheet.codes import generate_worksheet_code
from leklek.tutor.glossary import load_definitions
from leklek.tutor.phrases import load_phrases
from leklek.worksheets.pdf.document import render_worksheet
from leklek.worksheets.sources.built_in import has_built_in_questions, iterate_built_in_questions
from leklek.worksheets.types import WorksheetContent


def fill_caches() -> None:
    topics = filter(has_built_in_questions, list_topics(Subject.MATHS))
    questions = tuple(
        next(iterate_built_in_questions(topic, topic.grade_to, locale, (), Random(0)))
        for topic, locale in product(topics, Locale)
    )
    render_worksheet(
        WorksheetContent(generate_worksheet_code(), Subject.MATHS, Grade.K3, Locale.ZH_HANT, questions[:1])
    )
    load_definitions()
    load_phrases()
    # The model client imports it on first use, which for the tutor would block the event loop.
    import_module("openai.resources.chat")


@asynccontextmanager
async def warm_up_api(_app: FastAPI) -> AsyncIterator[None]:
    fill_caches()
    # Otherwise each full collection pauses every request while it walks the imported libraries.
    gc.freeze()
    yield
