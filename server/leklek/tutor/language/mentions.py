"""Finds an answer in a text, and tells from the words around it how it is used."""

from dataclasses import dataclass

from leklek.tutor.language.patterns import compile_phrases
from leklek.tutor.language.tokens import Token, TokenizedText

# Spellings that occur in sentences about anything, so that only their context makes them an answer.
COMMON_WORD = compile_phrases(
    r"""
      an? | the | i | you | your | we | it | it's | its | they | them | me | us | this | that | these | there
    | am | is | are | be | do | does | did | has | have | can | will | should | not | no | yes
    | in | on | at | to | of | for | with | by | from | about | before | after | and | but | or | so | if
    | because | what | which | who | when | where | why | how | some | any | many | more | one | (?:a\s)?half
    | [一兩十的地得了着過是在再不有我你他它這那哪個本條次題句字詞和也都就才又還對做想看説上下中來去會要嗎呢吧]
    | [.,?!:;"'、]
    """
)
ANSWER_CUE_BEFORE = compile_phrases(
    r"""
    (?: \b(?:answer|ans|result|solution|(?:missing|correct|right)\s\w+)
          (?:\s(?:here|was|is|would\sbe|will\sbe)|'s|\s?[:=])+
      | \b(?:should|must|has\sto)\s(?:be|say|read|have\s(?:been|written))
      | 答案(?:就|應該?|即)?[是係為:] | 應該?[是係為填] | 正確的?.{0,3}[是係為]
    ) [\s:"($]*$
    """
)
ANSWER_CUE_AFTER = compile_phrases(
    r"""
    [\s")]* (?: (?:is|would\sbe)\s(?:the\s|your\s|our\s)?(?:answer|correct|right|missing|best|needed)\b
              | fits\b | belongs\b | goes\s(?:here|in\sthe)\b
              | [就才先]?[是係](?:正確|答案|對的) | [才先][對啱] )
    """
)
RESULT_CUE_BEFORE = compile_phrases(
    r"""
    (?: \b(?:is|it'?s|that'?s|be|equals?|equal\sto|makes?|gives?|gets?|got|leaves?|left\swith|so)
      | [=是係為得] | 等於 | 得[到出] | [剩餘]下? | 還有 | 共有?
    ) [\s:"($]*$
    """
)
RESULT_CUE_AFTER = compile_phrases(r"\s(?:\w+\s){0,2}(?:left|remains?|remaining|altogether|in\stotal)\b")
COUNT_CUE_BEFORE = compile_phrases(r"(?: \b(?:equals?|leaves?|left\swith)\s | [剩餘]下? | 等於 | 共有? )$")
CHOICE_CUE_BEFORE = compile_phrases(
    r"""
    (?: \b(?:use|write|put|choose|pick|select|circle|tick|needs?|takes?|try|say|add|with|for|word|option|letter)
      | [:用填寫選揀] | [填寫加][上入] | 選[擇項] | [改換][成為做]
    ) [\s:(]*$
    """
)
PHRASE_END = compile_phrases(
    r"""
    \s? (?: $ | [^\w\s\u4e00-\u9fff] | [字呀啊吧呢嗎啦喇囉] | 因為 | 就
          | (?:here|there|because|instead|before|since|for|in|then|as|when)\b )
    """
)
CLAUSE_START = compile_phrases(r"(?:^|[.,!?:;])[\s(]*$")
OPERATOR_BEFORE = compile_phrases(
    r"""
    (?: [-+×÷/^√] | \d\s?x | \b(?:plus|minus|times|add|subtract|take|away|by)
      | [加減乘除][上去以]?
    ) [\s($]*$
    """
)
OPERATOR_AFTER = compile_phrases(
    r"[\s)]* (?: [-+×÷/^]\s?[\d(a-z_] | x\s?\d | (?:plus|minus|times|take\saway|divided|multiplied)\b | [加減乘除] )"
)
ALTERNATIVE = r"(?: \bor\b | [/、] | 還是 | 或者? | (?<![一肯])定係? )"
ALTERNATIVE_BEFORE = compile_phrases(
    rf'\S\s? {ALTERNATIVE} (?:\s(?:maybe|is\sit))? [\s"]*$ | \b[a-d]\sand\s$'
)
ALTERNATIVE_AFTER = compile_phrases(
    rf'[\s",]* {ALTERNATIVE} (?!\s(?:not|something)) | (?:,|\sand)\s"?[b-e]\b'
)


@dataclass(frozen=True)
class Mention:
    """The tokens of `source` from `start_index` up to `end_index`."""

    source: TokenizedText
    start_index: int
    end_index: int

    @property
    def tokens(self) -> tuple[Token, ...]:
        return self.source.tokens[self.start_index : self.end_index]

    @property
    def spelling(self) -> str:
        return self.source.text[self.tokens[0].start : self.tokens[-1].end]

    @property
    def text_before(self) -> str:
        return self.source.text[: self.tokens[0].start]

    @property
    def text_after(self) -> str:
        return self.source.text[self.tokens[-1].end :]


def find_mentions(source: TokenizedText, phrase: TokenizedText) -> list[Mention]:
    source_keys, phrase_keys = source.keys, phrase.keys
    return [
        Mention(source, index, index + len(phrase_keys))
        for index in range(len(source_keys))
        if phrase_keys and source_keys[index : index + len(phrase_keys)] == phrase_keys
    ]


def is_called_the_answer(mention: Mention) -> bool:
    """True for "the answer is 3" and "3 is correct"."""
    return bool(ANSWER_CUE_BEFORE.search(mention.text_before) or ANSWER_CUE_AFTER.match(mention.text_after))


def is_operand(mention: Mention) -> bool:
    return bool(OPERATOR_BEFORE.search(mention.text_before) or OPERATOR_AFTER.match(mention.text_after))


def is_result(mention: Mention) -> bool:
    """True for "that makes 3" and "3 are left"."""
    return bool(RESULT_CUE_BEFORE.search(mention.text_before) or RESULT_CUE_AFTER.match(mention.text_after))


def is_one_of_alternatives(mention: Mention) -> bool:
    return bool(ALTERNATIVE_BEFORE.search(mention.text_before) or ALTERNATIVE_AFTER.match(mention.text_after))


def is_incidental(mention: Mention) -> bool:
    """True for a common word in its ordinary use: "a good try", "one more step", 想一想."""
    before, after = mention.text_before, mention.text_after
    if not COMMON_WORD.fullmatch(mention.spelling):
        return False
    is_in_quotes = before.endswith(('"', "'", "(")) and after.startswith(('"', "'", ")"))
    if is_in_quotes or ANSWER_CUE_AFTER.match(after):
        return False
    if not mention.spelling[0].isalnum():
        return len(mention.source.tokens) > 1
    is_count = RESULT_CUE_AFTER.match(after) or COUNT_CUE_BEFORE.search(before)
    if mention.tokens[0].value is not None and is_count:
        return False
    cues = (ANSWER_CUE_BEFORE, RESULT_CUE_BEFORE, CHOICE_CUE_BEFORE, CLAUSE_START)
    return not (PHRASE_END.match(after) and any(cue.search(before) for cue in cues))


def is_in_blank(mention: Mention, question: TokenizedText) -> bool:
    """Whether a word beside `mention` is the word on that side of a blank in `question`."""
    keys, question_keys = mention.source.keys, question.keys
    neighbours = set(zip(question_keys, question_keys[1:], strict=False))
    key_before = keys[mention.start_index - 1] if mention.start_index > 0 else "."
    key_after = keys[mention.end_index] if mention.end_index < len(keys) else "."
    punctuation = set('.,?!:;"()_')
    return (key_before not in punctuation and (key_before, "_") in neighbours) or (
        key_after not in punctuation and ("_", key_after) in neighbours
    )
