"""Messages that a child can send with one tap. They live here because the tutor must understand them."""

from leklek.core.locale import Locale, LocalizedText
from leklek.marking.types import Verdict
from leklek.tutor.types import WITHHELD_REPLY_COUNT, Move, Progress

WHY_WRONG = LocalizedText("Why is it wrong?", "為甚麼錯了？")
WHY_RIGHT = LocalizedText("Why is it right?", "為甚麼是對的？")
HOW_TO_START = LocalizedText("How do I start?", "應該怎樣開始？")
HINT = LocalizedText("Give me a hint", "給我提示")
CONFUSED = LocalizedText("I don’t understand", "我不明白")
SHOW_ANSWER = LocalizedText("Show me the answer", "告訴我答案")
EXPLAIN_AGAIN = LocalizedText("Explain it again", "再解釋一次")

OPENERS_BY_VERDICT = {
    Verdict.CORRECT: [WHY_RIGHT],
    Verdict.PARTIAL: [WHY_WRONG, HOW_TO_START],
    Verdict.INCORRECT: [WHY_WRONG, HOW_TO_START],
    Verdict.UNANSWERED: [HOW_TO_START, CONFUSED],
    Verdict.NOT_MARKED: [HOW_TO_START],
    Verdict.UNSURE: [],
}


def choose_suggestions(verdict: Verdict, progress: Progress) -> list[LocalizedText]:
    if progress.last_move is None:
        return OPENERS_BY_VERDICT[verdict]
    if progress.last_move in (Move.OFFER_SUPPORT, Move.CLOSE):
        return []
    if verdict is Verdict.NOT_MARKED:
        return [HINT]
    if progress.is_solved and progress.step_index is None:
        return [HINT, EXPLAIN_AGAIN] if progress.similar_exercise else [EXPLAIN_AGAIN]
    return [HINT, CONFUSED, SHOW_ANSWER] if progress.reply_count >= WITHHELD_REPLY_COUNT else [HINT, CONFUSED]


def list_suggestions(verdict: Verdict, progress: Progress, locale: Locale) -> list[str]:
    return [suggestion.get_text(locale) for suggestion in choose_suggestions(verdict, progress)]
