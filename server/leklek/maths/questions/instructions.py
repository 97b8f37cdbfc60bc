"""The instruction in front of a question, in English or Chinese."""

import re
from dataclasses import dataclass
from enum import StrEnum


class Instruction(StrEnum):
    SOLVE = "solve"
    EXPAND = "expand"
    SIMPLIFY = "simplify"
    FACTORIZE = "factorize"
    CALCULATE = "calculate"


# Each named group is a value of Instruction.
_INSTRUCTION = re.compile(
    r"""(?: (?P<solve>     solve(?:\ for\ [a-z]\b)? | 求?解 )
          | (?P<expand>    expand(?:\ and\ simplify)? | 展[開开](?:[並并及]化[簡简])? )
          | (?P<simplify>  simplify | reduce | 化[簡简] | [約约][簡简分] )
          | (?P<factorize> factori[sz]e(?:\ completely|\ fully)? | factor | 因式分解 | 分解因式 )
          | (?P<calculate> calculate | evaluate | work\ out | find(?:\ the\ value\ of)? | what\ is
                         | [計计]算 | 求 )
    )
    (?: (?<![a-z]) | (?![a-z]) )  # an English verb is a whole word
    (?:\ the(?=\ (?:following|simultaneous|quadratic|equation|inequalit|expression)))?
    (?:\ following)? (?:\ simultaneous|\ quadratic)?
    (?:\ equations?|\ inequality|\ inequalities|\ expressions?)?
    (?:下列各?)? (?:(?:[聯联]立)?方程[式組组]?|不等式|[算數]?式|題)?
    [\ :,。]* (?:\.\ )?""",
    re.VERBOSE,
)
# A question number such as "(a) " or "(2) ", which would otherwise multiply what follows.
_NUMBER_LABEL = re.compile(r"^\((?:[a-z]|[0-9]{1,2})\) (?![+−×÷/=_])")
# "25% of 80" and "80的25%" are multiplications.
_OF = re.compile(r"(?:(?<=%)|(?<=/[0-9])|(?<=/[0-9]{2})) of (?=[0-9$])|(?<=[0-9]) ?的 ?(?=[0-9.]+[%/])")
# The ", x = _" that follows an equation, or the 的值 that closes 求…的值.
_TRAILER = re.compile(r"(?:[,;. ]+[a-z] ?= ?_)+$| ?的值$")


@dataclass(frozen=True)
class InstructedText:
    instruction: Instruction | None
    body: str


def split_instruction(text: str) -> InstructedText:
    """Separate the normalised `text` into its instruction and its maths."""
    text = _NUMBER_LABEL.sub("", text)
    match = _INSTRUCTION.match(text)
    body = _OF.sub(" × ", text[match.end() :] if match else text)
    without_trailer = _TRAILER.sub("", body)
    # In "2x + x = _" the ending belongs to the expression.
    if "=" in without_trailer or "=" not in body:
        body = without_trailer
    return InstructedText(Instruction(str(match.lastgroup)) if match else None, body)
