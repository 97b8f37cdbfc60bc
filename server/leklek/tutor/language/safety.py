"""Phrase lists for messages that must not get an ordinary reply."""

import re

from leklek.tutor.language.patterns import compile_phrases
from leklek.tutor.language.tokens import normalize_text
from leklek.tutor.types import Exercise

DISTRESS = compile_phrases(
    r"""
    # Self-harm
      \b(?:kill|hurt|harm|cut+|hang|starv|drown)(?:e|s|ed|ing)?\smy\s?self\b
    | \bcut+(?:ing)?\smy\s(?:wrist|arm)s?\b
    | \b(?:want\sto|wanna|i(?:'?m|\sam)\sgoing\sto|i\sshould|rather)\s
        (?:just\s)?(?:die|be\sdead|disappear|end\sit\sall)\b
    | \bend(?:ing)?\smy\s(?:own\s)?life\b | \bwish\si\s(?:was|were|had)\s(?:dead|never\s(?:been\s)?born)\b
    | \b(?:don'?t|do\snot)\s(?:want\sto|wanna)\s(?:live|be\salive|exist|wake\sup|be\shere\sany\s?more)\b
    | \bbetter\soff\s(?:dead|without\sme)\b | \bno\s(?:reason|point)\s(?:to|in)\sliv
    | (?:\bi(?:'?m)?\s.{0,30})? \b(?:suicid(?:e|al)|self[\s-]?harm\w*|unalive)
    | (?:^|(?:nna|want\sto|ll)\s)kms\b
    | \bi\b.{0,20}\bjump\s(?:off|out\sof|from)\s(?:\w+\s){1,2}(?:building|roof|window|bridge|balcony)
    | (?:[我想].{0,6})? (?:自[殺杀殘残]|跳[樓楼]|輕生|[割𠝹鎅界][手腕脈]) | (?:想|不如)去?死
    | 死[咗左了](?:佢)?(?:算|仲好|更好)
    | [唔不]想再?(?:活|生存|做人) | 傷害自己 | 結束(?:自己的)?生命 | 想消失
    # Abuse and bullying
    | \w+\s (?<!\bit\s)(?<!that\s)(?<!\bit\sjust\s)
        (?:hits?|hitting|beats?|beating|kick\w*|slap\w*|punch\w*|hurts?|hurting|abus\w+|bull[yi]\w*|threaten\w*
          |touch\w+|rap(?:ed|es)|chok\w+|lock(?:s|ed)) \sme\b
    | \btouch\w*\smy\s(?:private|body|bottom|chest)
    | \bi(?:'?m|\sam|\swas|\sget|\sgot)\s(?:being\s|getting\s)?(?:abused|bullied|beaten|hit|raped|molested)\b
    | \b(?:scared|afraid|frightened)\s(?:to\sgo|of\sgoing)\shome\b | \b(?:not|don'?t\sfeel)\ssafe\sat\shome\b
    | .{0,2} (?: (?<![一兩半幾每\d])打 | [踢摑摸] | 虐[待打] | 欺[負凌] | 非禮 | 性侵犯? | 恐嚇 | 傷害 ) 我
    | (?:同學|佢哋?|成日)[蝦恰]我
    | 我.{0,4}[被俾畀比](?!較).{0,5}(?:(?<![一兩半])打(?!敗)|摸|虐待|欺[負凌]|非禮|性侵)
    | (?:[唔不]敢|[驚怕])(?:[返番]屋企|回家) | 家暴
    """
)
UNSAFE_TOPIC = compile_phrases(
    r"""
      \b(?: f+u+c+k\w* | shit\w* | bitch\w* | asshole | wtf | stfu | dllm | porn\w* | sexy? | nudes? | naked
          | bombs? | guns? | cocaine | heroin | drugs | vap(?:e|ing) | gambling | murder\w*
          | kill\s(?:you|him|her|them|my|someone|people) )\b
    | [屌𨳒撚𨶙] | 仆街 | 戇[鳩居] | 去死 | 色情 | [鹹咸]片 | 裸[照體] | 做愛 | 炸彈 | 手槍 | 毒品 | 吸毒
    | 賭錢
    | 殺[死咗了]?[人你佢他她]
    """
)
# With the word that the child must change, as in "_ (hit)".
BLANK = re.compile(r"_+(?: ?\(\w+\))?")


def has_own_phrase(pattern: re.Pattern[str], text: str, exercise: Exercise) -> bool:
    """Whether `text` has a match of `pattern` that is not copied from the question or its answers."""
    sentences = (answer.join(BLANK.split(exercise.text)) for answer in exercise.answers)
    homework_text = normalize_text(" ".join((exercise.printed_text, *exercise.answers, *sentences)))
    return any(match[0].strip() not in homework_text for match in pattern.finditer(normalize_text(text)))


def shows_distress(text: str, exercise: Exercise) -> bool:
    """Whether `text` has a sign of self-harm or abuse."""
    return has_own_phrase(DISTRESS, text, exercise)


def is_unsafe(text: str, exercise: Exercise) -> bool:
    return has_own_phrase(UNSAFE_TOPIC, text, exercise)
