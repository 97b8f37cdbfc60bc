"""Recognises a reply that tells the child they are right, or wrong."""

import re

from leklek.tutor.language.patterns import compile_phrases
from leklek.tutor.language.tokens import normalize_text

CONFIRMATION = compile_phrases(
    r"""
      (?:\bis|'s|\bare|'re|\bwas|\bwere|\blooks?|\bsounds?|\bseems?) \s
        (?:(?!nearly|partly)\w+ly\s|indeed\s|quite\s)?
        (?: correct | right | perfect | spot\son | it(?=[.!,]|$)
          | the\s(?:right\s|correct\s)?answer(?=[.!,]|$) ) \b
    | \byou(?:'ve|\shave)? \s (?:got|nailed|solved|cracked|did|found|worked) \s
        (?: it | th(?:at|is)\s(?:one\s)?right | the\s(?:right\s|correct\s)?answer ) \b
    | \byou \s \w+ (?:\s\w+){0,3} \s (?:correctly|perfectly) \b
    | \b(?: i\sagree | checks\sout | that\s(?:works|will\sdo) | (?:let's|we\scan)\smove\son )\b | 很準確
    | [答算做計寫填選説猜想][對啱] | [答算做計寫填選説]得很?[對啱] | [沒冇無]有?錯(?!誤) | 全對
    | (?:完全|答案|回答|計算|非常|是|很)正確 | 是對的 | [✓✔✅💯]
    """
)
# Praise that confirms an answer only because it follows one.
APPROVAL = compile_phrases(
    r"""
      (?:^|[.!?,:]\s?)
        (?: yes | yep | yup | yeah | correct | right | exactly | perfect | excellent | brilliant | bingo
          | bravo
          | great | good | nice | super | awesome | amazing | fantastic | wonderful | absolutely | indeed
          | [對啱][了啦呀啊喇的]? | 是的 | 係呀 | 正確 | 正是 | 很好 | 非常好 | 不錯
        ) \s? (?:[^\w\s\u4e00-\u9fff]|$)
    | \b(?: (?:well|nicely)\sdone | spot\son
          | (?:good|great|nice|excellent|brilliant)\s(?:job|work|answer|one)
          | congratulations | way\sto\sgo )\b
    | 做得[很真]?好 | [真很好太][棒叻] | 太好了 | 恭喜 | 就是這樣 | [👍🎉👏]
    """
)
REJECTION = compile_phrases(
    r"""
    ^[^.!?]{0,24}? (?: \bnot\s(?:quite|right|correct)\b | \b(?:that|it)(?:'s|\sis)\s(?:wrong|incorrect)\b
                     | (?<![對正])[不未]太?(?:對|正確) | [答算]錯了 )
    | ^(?:no|nope|wrong|incorrect|almost)[,.!]
    """
)
# No list holds every way to praise, so a reply to a wrong answer must also open with one of these.
RESERVATION = compile_phrases(
    r"""
      \b(?: not? | never | almost | nearly | close | hm+ | oops | but | try\w* | effort | guess\w* | again
          | another | more | look | check | think\w* | read | wait | let's | together | slip | mistakes?
          | tricky | hard | careful\w* | slow\w* | breath | hint | remember | question | wrote | said
          | ok(?:ay)? | sorry | glad | thanks? | adult | feel\w* | hear | sad | pain\w* | scar\w+ | safe )\b
    | n't | \? | [再想看試差未不唔但難慢等讀] | (?<![沒冇無])錯 | 一[起定] | 一步 | 接近 | 檢查 | 提示 | 留意
    | 小心 | 記得 | 你寫了 | 謝謝 | 加油 | 聽 | 擔心 | 傷心 | 害怕
    """
)
# Earlier in the same clause, these make a confirmation negative, conditional or a goal.
QUALIFIER = compile_phrases(
    r"""
      (?: \b(?:not|if|whether|which|until|once|check)\b | n't | [未不唔] | 沒有 | 是否 | 能 | 可以
        | 差 ) [^.,!?]*$
    """
)
QUESTION_END = re.compile(r"[^.,!]*\?")


def confirms_answer(text: str) -> bool:
    """True for a statement such as "that's correct" or 答對了."""
    text = normalize_text(text)
    return any(
        not QUALIFIER.search(text[: match.start()]) and not QUESTION_END.match(text, match.end())
        for match in CONFIRMATION.finditer(text)
    )


def expresses_approval(text: str) -> bool:
    """True for an exclamation such as "Yes!" or 做得好, but not for "Good try"."""
    return APPROVAL.search(normalize_text(text)) is not None


def rejects_answer(text: str) -> bool:
    """True for a reply that opens with "Not quite" or 不對."""
    return REJECTION.search(normalize_text(text)) is not None


def expresses_reservation(text: str) -> bool:
    """True for "Good try", "Let's look again" or 再想想."""
    return RESERVATION.search(normalize_text(text)) is not None
