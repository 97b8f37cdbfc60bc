"""The tutor that needs no model: it words each move from the stored steps and phrases.yaml."""

import re
from collections.abc import AsyncGenerator

from leklek.core.locale import Locale
from leklek.core.school import Subject
from leklek.marking.types import Verdict
from leklek.maths.types import SolutionStep
from leklek.tutor.glossary import find_definition
from leklek.tutor.guard.leaks import reveals_answer
from leklek.tutor.phrases import Phrasebook
from leklek.tutor.types import AttemptResult, Exercise, Move, Turn

# A longer answer is a sentence or working, which the pinned question already shows.
MAX_QUOTED_ANSWER_LENGTH = 60

SENTENCE_BREAK = re.compile(r"(?<=[a-z0-9][.!]) |(?<=[。！])(?!」)")

PHRASE_BY_MOVE = {
    Move.OFFER_SUPPORT: "support",
    Move.REFUSE_UNSAFE: "refuse_unsafe",
    Move.REDIRECT: "redirect",
    Move.CONFIRM_SUBQUESTION: "confirm_step",
    Move.CLOSE: "close",
}
PHRASE_BY_MISSED_ATTEMPT = {
    AttemptResult.WRONG: "wrong",
    AttemptResult.WRONG_FORM: "wrong_form",
    AttemptResult.AMBIGUOUS: "ambiguous",
    AttemptResult.UNCLEAR: "unclear",
    AttemptResult.NO_ATTEMPT: "reassure",
}


class StepTutor:
    async def stream_reply(self, turn: Turn) -> AsyncGenerator[str, None]:
        yield StepReplyWriter(turn).write_reply()


class StepReplyWriter:
    """Writes a reply in two paragraphs: feedback on the message, then one question."""

    def __init__(self, turn: Turn) -> None:
        self._turn = turn
        self._homework = turn.homework
        self._step = turn.exercise.find_step(turn.previous_progress.step_index)
        self._phrasebook = Phrasebook(
            turn.homework.locale, turn.homework.grade, turn.previous_progress.reply_count
        )
        self._format_phrase = self._phrasebook.format_phrase

    def write_reply(self) -> str:
        return f"{self._write_feedback()}\n\n{self.write_question()}".strip()

    def write_question(self) -> str:
        progress = self._turn.progress
        if self._turn.move in (Move.OFFER_SUPPORT, Move.CLOSE):
            return ""
        if not self._homework.exercise.answers:
            advice_name = f"advice_{self._homework.subject}"
            has_advice = progress.reply_count <= len(self._phrasebook.list_variants(advice_name))
            return self._format_phrase(advice_name if has_advice else "ask_adult")
        if progress.step_index is not None:
            step = self._turn.exercise.find_step(progress.step_index)
            return self._drop_leak(step.guiding_question if step else None) or self._format_phrase(
                "final_question"
            )
        if progress.similar_exercise:
            return self._format_phrase("similar_exercise", question=progress.similar_exercise.printed_text)
        return self._format_phrase("own_exercise")

    def _write_feedback(self) -> str:
        turn = self._turn
        match turn.move:
            case Move.OPEN:
                return self._write_opening()
            case Move.WITHHOLD_ANSWER:
                is_first = turn.previous_progress.step_index is None
                return self._join_sentences(
                    self._write_cause() if is_first else "", self._format_phrase("withhold")
                )
            case Move.DEFINE if definition := find_definition(turn.message):
                text = definition.get_text(self._homework.locale)
                return self._join_sentences(self._format_phrase("define"), text)
            case Move.PROMPT:
                is_attempt = turn.attempt is not AttemptResult.NO_ATTEMPT
                return self._write_miss() if is_attempt else self._format_phrase("prompt")
            case Move.ADVISE:
                return self._write_disclaimer()
            case Move.HINT:
                return self._join_sentences(self._write_miss(), self._write_hint())
            case Move.CONFIRM_STEP:
                return self._join_sentences(self._format_phrase("confirm_step"), *self._list_step_findings())
            case Move.SHOW_STEP:
                introduction = self._format_phrase("show_step")
                return self._join_sentences(self._write_verdict(), introduction, self._write_step(self._step))
            case Move.CONFIRM_ANSWER:
                return self._format_phrase(
                    "confirm_answer", answer=self._quote_answer(turn.exercise.answers[0])
                )
            case Move.REVEAL_ANSWER:
                introduction = self._join_sentences(self._write_verdict(), self._format_phrase("reveal"))
                return self._write_solution(
                    introduction, turn.exercise, turn.previous_progress.step_index or 0
                )
            case Move.RECAP:
                return self._write_solution(self._format_phrase("recap"), self._homework.exercise, 0)
            case _:
                return self._format_phrase(PHRASE_BY_MOVE[turn.move])

    def _write_opening(self) -> str:
        is_homework = not self._turn.progress.is_solved
        if is_homework and self._homework.verdict is Verdict.CORRECT:
            return self._write_verdict() or self._format_phrase("already_right")
        cause = self._write_cause() if is_homework else ""
        is_unexplained = (
            is_homework and self._homework.exercise.student_answer and not self._homework.diagnosis
        )
        invitation = self._format_phrase("unknown_cause" if is_unexplained else "open")
        return self._join_sentences(self._write_verdict(), cause, invitation)

    def _write_cause(self) -> str:
        answer = self._homework.exercise.student_answer
        if not answer:
            return self._format_phrase("left_blank")
        quotation = self._format_phrase("student_answer", answer=self._quote_answer(answer))
        return self._join_sentences(
            quotation if len(answer) <= MAX_QUOTED_ANSWER_LENGTH else "", self._homework.diagnosis
        )

    def _write_disclaimer(self) -> str:
        if self._turn.previous_progress.last_move is not Move.ADVISE:
            return self._format_phrase("no_answer")
        is_attempt = self._turn.attempt is not AttemptResult.NO_ATTEMPT
        return self._format_phrase("cannot_check" if is_attempt else "reassure")

    def _write_miss(self) -> str:
        return self._format_phrase(PHRASE_BY_MISSED_ATTEMPT[self._turn.attempt])

    def _write_verdict(self) -> str:
        is_wrong = self._turn.attempt in (AttemptResult.WRONG, AttemptResult.WRONG_FORM)
        return self._write_miss() if is_wrong else ""

    def _write_hint(self) -> str:
        is_maths = self._homework.subject is Subject.MATHS
        general_hint = self._format_phrase("general_hint_maths" if is_maths else "general_hint_language")
        return self._format_phrase(
            "hint", hint=self._drop_leak(self._step.hint if self._step else None) or general_hint
        )

    def _write_step(self, step: SolutionStep | None) -> str:
        lines = (step.explanation, step.calculation) if step else ()
        return "\n".join(filter(None, map(self._drop_leak, lines)))

    def _list_step_findings(self) -> list[str]:
        """Return the open step's calculation, then what its explanation adds to its question."""
        if self._step is None:
            return []
        question, calculation = self._step.guiding_question, self._step.calculation
        sentences = [
            text for text in SENTENCE_BREAK.split(self._step.explanation) if text[:-1] not in question
        ]
        return (
            [self._format_phrase("calculation", calculation=calculation), *sentences]
            if calculation
            else sentences
        )

    def _write_solution(self, introduction: str, exercise: Exercise, first_step_index: int) -> str:
        steps = exercise.steps[first_step_index:] or exercise.steps
        reasons = "\n".join(f"- {self._write_step(step)}" for step in steps) or self._homework.diagnosis
        answer = self._quote_answer(exercise.answers[0])
        is_concluded = any(
            step.explanation[:-1].endswith(answer) and not step.calculation for step in steps[-1:]
        )
        conclusion = "" if is_concluded else self._format_phrase("answer", answer=answer)
        return "\n\n".join(filter(None, (introduction, reasons, conclusion)))

    def _quote_answer(self, answer: str) -> str:
        if self._homework.subject is Subject.MATHS:
            return answer
        return f"“{answer}”" if self._homework.locale is Locale.EN else f"「{answer}」"

    def _join_sentences(self, *sentences: str | None) -> str:
        separator = " " if self._homework.locale is Locale.EN else ""
        return separator.join(filter(None, map(self._drop_leak, sentences)))

    def _drop_leak(self, text: str | None) -> str:
        """Return "" for text that gives away a withheld answer, as a stored step or diagnosis may."""
        if not text or (self._turn.is_answer_withheld and reveals_answer(text, self._homework.exercise)):
            return ""
        return text
