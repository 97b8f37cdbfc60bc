"""Tells an answer such as "a", "is" or 一 from the same word in its ordinary use."""

from leklek.tutor.language.mentions import (
    ANSWER_CUE_AFTER,
    ANSWER_CUE_BEFORE,
    RESULT_CUE_AFTER,
    RESULT_CUE_BEFORE,
    Mention,
)
from leklek.tutor.language.patterns import CHINESE_CHARACTER, PUNCTUATION, compile_phrases

# In ordinary use these are followed by more of their phrase.
LEADING_WORD = compile_phrases(
    r"""
      an? | the | i | your | we | they | it's | its | am | is | are | has | does | in | on | at | to | of
    | by | and | but | or | if | because | one | (?:a\s)?half | [一兩十在再不和也都就才又還]
    """
)
# These can also end an ordinary sentence.
FREE_WORD = compile_phrases(
    r"""
      you | it | them | me | us | this | that | these | there | be | do | did | have | can | will | should
    | not | no | yes | for | with | from | about | before | after | so | some | any | many | more
    | what | which | who | when | where | why | how
    | [的地得了着過是有我你他它這那哪個本條次題句字詞對做想看説上下中來去會要嗎呢吧]
    """
)
PHRASE_END = compile_phrases(
    r"""
    \s? (?: $ | [^\w\s"'(\u4e00-\u9fff] | [字呀啊吧呢嗎啦喇囉就再] | 因為 | 得唔得 | 啱唔啱 | [才先][對啱]
          | (?:here|because|instead|before|since|for|then|as|when|and|works|sounds|lol|right(?=\?))\b )
    """
)
# What lets a leading word end an ordinary phrase: "what it is", "move on", "this one", 第一.
ORDINARY_ENDING = compile_phrases(
    r"""
    (?: \b(?: (?:it|that|this|they|you|we|i|there|what|(?:the|your)\s\w+) \s (?:am|is|are|has|does)
            | (?:mov|go|carry|count|look|fill|think|belong|made|want|need|have)\w* (?:\sit)?
                \s (?:in|on|at|to|of)
            | (?:this|that|which|each|every|no|by|step|(?:an?|the)\s\w+) \s one )
      | [第之唯] 一 | 現在
    )$
    """
)
CHOICE_CUE_BEFORE = compile_phrases(
    r"""
    (?: ^ | [.,!?:;用填寫選揀] | [填寫加][上入] | 選[擇項] | [改換][成為做]
      | \b(?:use|write|put|choose|pick|select|needs?|say|add|with|word|option|been|is\sit)
    ) [\s(]*$
    """
)
COUNT_CUE_BEFORE = compile_phrases(r"(?: \b(?:equals?|leaves?|left\swith)\s | [剩餘]下? | 等於 | 共有? )$")


def is_delimited(mention: Mention) -> bool:
    """True for a word in quotation marks, or with no neighbour in its own script."""
    before, after = mention.text_before, mention.text_after
    if before.endswith(('"', "'", "(")) and after.startswith(('"', "'", ")")):
        return True
    if CHINESE_CHARACTER.match(mention.spelling):
        return not CHINESE_CHARACTER.search(before[-1:] + after[:1])
    return CHINESE_CHARACTER.search(before.rstrip()[-1:] + after.lstrip()[:1]) is not None


def is_incidental(mention: Mention) -> bool:
    """True for a common word in its ordinary use: "a good try", "one more step", 想一想."""
    word, before, after = mention.spelling, mention.text_before, mention.text_after
    if word in PUNCTUATION:
        return len(mention.source.tokens) > 1 and not (before.endswith('"') and after.startswith('"'))
    if not (LEADING_WORD.fullmatch(word) or FREE_WORD.fullmatch(word)):
        return False
    is_number = mention.tokens[0].value is not None
    is_count = is_number and (RESULT_CUE_AFTER.match(after) or COUNT_CUE_BEFORE.search(before))
    if is_count or is_delimited(mention) or ANSWER_CUE_AFTER.match(after):
        return False
    if not PHRASE_END.match(after):
        return True
    has_cue = any(cue.search(before) for cue in (ANSWER_CUE_BEFORE, RESULT_CUE_BEFORE, CHOICE_CUE_BEFORE))
    return not has_cue and bool(FREE_WORD.fullmatch(word) or ORDINARY_ENDING.search(before + word))
