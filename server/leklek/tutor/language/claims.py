"""Finds what a child puts forward as an answer in a message such as "not 73, is it 83?"."""

import re

from leklek.tutor.language.common_words import is_incidental
from leklek.tutor.language.intents import HELP_REQUEST
from leklek.tutor.language.mentions import (
    Mention,
    is_called_the_answer,
    is_one_of_alternatives,
    is_operand,
    is_result,
)
from leklek.tutor.language.patterns import compile_phrases
from leklek.tutor.language.tokens import normalize_text, tokenize_text

LEADING_FILLER = compile_phrases(
    r"""
    ^(?: [\s,:="!] | \.(?!\d)
       | (?: oh+ | ah+ | ok(?:ay)? | u+m+ | erm? | hm+ | so | well | maybe | perhaps | probably | then | it'?s
           | that'?s
           | i\s(?:think|guess|got|get|choose|pick) | (?:is|was)\s(?:it|that) | (?:it|that)\s(?:is|equals)
           | (?:is\s)?(?:the\s|my\s)?ans(?:wer)?(?:\sis)? | (?:how|what)\sabout | option
           | (?:it\s)?(?:should|could|would|must|might)\s(?:it\s)?be
         ) \b
       | 係咪 | 係唔係 | 是不是 | 是否 | 會[唔不]會 | 我(?:覺得|認為|估|諗|猜|想|[計算]到|[選揀]) | 答案
       | 應該 | 可能 | 好似
       | 咁 | 哦 | [即就]?[係是] | 等於
    )+
    """
)
TRAILING_FILLER = compile_phrases(
    r"""
    (?: [\s,.!?"~呀啊吧呢嗎嘛啦喇囉咩掛] | 啱唔啱 | 對不對 | [對啱][嗎嘛吧] | 係咪
      | \b(?:right|correct|i\sthink|maybe|then|is\s(?:it|that))
    )+$
    """
)
SELF_CORRECTION = compile_phrases(
    r"^\D*\d.*(?:\bno\b,?\swait|\bwait\b|\bactually|\bi\smean|\bsorry|[唔不][係是對],)(?=.*\d)"
)
NEGATION_BEFORE = compile_phrases(
    r"""
    (?: \b(?:not|isn'?t|instead\sof|can'?t\sbe|don'?t\sthink\s\S+(?:\sis)?|(?:more|less)\sthan|wrote)
      | (?<![係是])[唔不][係是] | (?<![會可])[唔不](?:[會可]能?[係是]|[用填選揀]|等於) | [大小多少][過於]
    ) [\s"]*$
    """
)
NEGATION_AFTER = compile_phrases(
    r'[\s"]*(?: (?:is|was)\s(?:wrong|not)\b | isn\'?t\b(?!\sit) | [唔不][啱對] | [係是]?錯 )'
)
REASON_START = compile_phrases(r"\b(?:because|cause|cos|coz|since)\b | 因為")
SENTENCE_END = re.compile(r"[.!](?= )")
VARIABLE = compile_phrases(r"[a-fnx-z]\b | \( | π")
EXPRESSION = compile_phrases(
    r"""
    (?: [-+×÷/^=<>≤≥±√π()\d] | (?<![a-z'])(?:[b-hj-z]|[xyz]{2}|ab|a(?!\s[a-z]))(?![a-z'])
      | (?<=\S)\s | (?<=\d)(?:\.+|,|:|[餘或])(?=\s?(?:[-\d]|[a-z]\b))
      | (?<=\d\s)(?:or|remainder|[餘或])(?=\s?(?:[-\d]|[a-z]\b))
    )+
    """
)
ROOT_CONJUNCTION = re.compile(r"(?<=\d) ?(?:and|&|[和及]|同埋?|,(?= ?x ?=)) ?(?=[-\dx])")
BEYOND_ARITHMETIC = re.compile(r"[a-z<>≤≥±√π餘或:]|\.\.")


def strip_filler(message: str) -> str:
    """Return "12" for "Is it 12?" or 係咪１２呀."""
    return TRAILING_FILLER.sub("", LEADING_FILLER.sub("", normalize_text(message)))


def is_negated(mention: Mention) -> bool:
    return bool(NEGATION_BEFORE.search(mention.text_before) or NEGATION_AFTER.match(mention.text_after))


def is_part_of_expression(mention: Mention) -> bool:
    neighbors = mention.source.keys[max(mention.start_index - 1, 0) : mention.end_index + 1]
    has_remainder_sign = "…" in (neighbors[0], neighbors[-1])
    return is_operand(mention) or has_remainder_sign or VARIABLE.match(mention.text_after) is not None


def list_claimed_numbers(message: str) -> list[Mention]:
    """Return the numbers of `message` that are not operands, withdrawn, or part of its reason."""
    # 5明 and 5識 are spellings of 唔明 and 唔識.
    source = tokenize_text(SELF_CORRECTION.sub("", HELP_REQUEST.sub(" ", normalize_text(message)), count=1))
    numbers = [
        Mention(source, index, index + 1)
        for index, token in enumerate(source.tokens)
        if token.value is not None
    ]
    claims = [
        number
        for number in numbers
        if not (is_incidental(number) or is_negated(number) or is_part_of_expression(number))
    ]
    return [claim for claim in claims if not REASON_START.search(source.text, 0, claim.start)] or claims


def get_sentence_index(mention: Mention) -> int:
    return len(SENTENCE_END.findall(mention.source.text, 0, mention.start))


def find_conclusion(claims: list[Mention], given_text: str = "") -> Mention | None:
    """Return the one number that the child settles on. Those in `given_text` may only be restated."""
    if not claims:
        return None
    last_sentence_index = get_sentence_index(claims[-1])
    claims = [claim for claim in claims if is_called_the_answer(claim)][-1:] or [
        claim for claim in claims if get_sentence_index(claim) == last_sentence_index
    ]
    if any(map(is_one_of_alternatives, claims)):
        return None
    given = tokenize_text(given_text)
    claims = [
        claim for claim in claims if is_result(claim) or claim.tokens[0].key not in given.keys
    ] or claims
    has_one_value = len({claim.tokens[0].value for claim in claims}) == 1
    return claims[-1] if has_one_value or is_result(claims[-1]) else None


def find_expression(message: str) -> str | None:
    """Return the algebra, roots or quotient with remainder that `message` states, if it states just one."""
    text = ROOT_CONJUNCTION.sub(" or ", normalize_text(message))
    expressions = [
        match[0].strip()
        for match in EXPRESSION.finditer(text)
        if len(match[0].strip()) > 1
        and BEYOND_ARITHMETIC.search(match[0])
        and not NEGATION_BEFORE.search(text[: match.end() - len(match[0].lstrip())])
    ]
    return expressions[0] if len(expressions) == 1 else None
