import re

CHINESE_CHARACTER = re.compile("[\u4e00-\u9fff]")
PUNCTUATION = frozenset(".,?!:;\"'()、")


def compile_phrases(pattern: str) -> re.Pattern[str]:
    r"""Compile a verbose pattern for the output of `normalize_text`.

    ASCII mode puts a `\b` between a Chinese character and a Latin letter, as in 點解要加s.
    """
    return re.compile(pattern, re.VERBOSE | re.ASCII)
