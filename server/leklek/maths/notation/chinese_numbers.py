"""Numbers in Chinese numerals: 八十三, 廿五, 二又三分之一, 零點五, 百分之二十."""

import re

STANDARD_NUMERALS = str.maketrans(
    dict(zip("〇兩两壹貳叁參肆伍陸柒捌玖拾佰仟萬億", "零二二一二三三四五六七八九十百千万亿", strict=True))
    | {"廿": "二十", "卅": "三十"}
)

DIGIT = "[一二兩两三四五六七八九壹貳叁肆伍陸柒捌玖]"
# Following the grammar splits a times-table rhyme, 七八五十六, into 7, 8 and 56.
BELOW_HUNDRED = f"(?:(?:{DIGIT}?十|{DIGIT}拾|[廿卅])(?:{DIGIT}|參)?|{DIGIT})"
BELOW_THOUSAND = f"(?:{DIGIT}[百佰](?:零?{BELOW_HUNDRED})?|{BELOW_HUNDRED})"
BELOW_MYRIAD = f"(?:{DIGIT}[千仟](?:零?{BELOW_THOUSAND})?|{BELOW_THOUSAND})"
INTEGER = f"(?:{BELOW_MYRIAD}(?:[億亿萬万](?:零?{BELOW_MYRIAD})?){{0,2}}|[零〇])"
FRACTION_PART = f"(?:{INTEGER}|[0-9]{{1,9}})"

CHINESE_NUMBER = re.compile(
    rf"""
      (?P<half>一半)
    | (?: (?P<whole>{FRACTION_PART}) 又 )?
        (?P<denominator>{FRACTION_PART}) 分之 (?P<numerator>{FRACTION_PART})
    | (?P<percent>百分之)? (?P<integer>{INTEGER}) (?: [點点] (?P<decimals>(?:{DIGIT}|[零〇])+) )?
    """,
    re.VERBOSE,
)


def parse_integer(numerals: str) -> int:
    if numerals.isascii():
        return int(numerals)
    # Imported here because it takes longer to load than the rest of the arithmetic path.
    import cn2an

    return int(cn2an.cn2an(numerals.translate(STANDARD_NUMERALS), "normal"))


def convert_chinese_number(match: re.Match[str]) -> str:
    """Return a match of CHINESE_NUMBER in digits. Raises ValueError for malformed numerals."""
    if match["half"]:
        return "1/2"
    if match["denominator"]:
        fraction = f"{parse_integer(match['numerator'])}/{parse_integer(match['denominator'])}"
        return f"{parse_integer(match['whole'])} {fraction}" if match["whole"] else fraction
    digits = str(parse_integer(match["integer"]))
    if match["decimals"]:
        digits += "." + "".join(str(parse_integer(numeral)) for numeral in match["decimals"])
    return f"{digits}%" if match["percent"] else digits
