"""What the printed words of a worksheet signal, in English and in both Chinese scripts."""

import re

# A worksheet may have one such term, as in "Total: 10".
MIN_SHOP_TERM_COUNT = 2


def _compile_pattern(pattern: str) -> re.Pattern[str]:
    return re.compile(pattern, re.VERBOSE | re.IGNORECASE)


# "(2分)", "(2 marks)" or "(4% @2%)": on Hong Kong papers, % means marks.
PRINTED_MARKS = _compile_pattern(
    r"(?<![-+×÷=]) \( \s* (?P<marks>\d{1,2}) \s* (?:marks?|分|%) \s* (?:@\s*\d+\s*%\s*)? (?:\)|$)"
)
MARKS_EACH = _compile_pattern(r"(?:@|每[題题空]) \s* (?P<marks>\d{1,2}) \s* (?:marks?|分|%)")

WORD = _compile_pattern(r"[a-z]{3} | [\u4e00-\u9fff]{2}")
PROSE = _compile_pattern(r"[a-z]{3,} \W+ (?:\w+\W+)? [a-z]{2,} | (?:[\u4e00-\u9fff][^\u4e00-\u9fff]*+){4}")
EXAMPLE = _compile_pattern(r"\W* (?: 例[題题子如]?(?![\u4e00-\u9fff]) | e\.\s?g\b | example\b | note\b ) \W*")
SECTION_NUMBER = _compile_pattern(
    r"\(?[一二三四五六七八九十][、.,，)\s] \s* [^\W\d] | [甲乙丙丁戊][部、.] | (?:part|section) \s+ \w\b"
)
INSTRUCTION = _compile_pattern(
    r"""
      ^\W* (?:pr?\w+\s+)? (?:[A-H][.)\s]\s*)?      # "Practice A"
      (?: add | answer | arrange | calculate | choose | circle | compare | complete
          | correct | divide | do | evaluate | expand | factori[sz]e | fill | find | finish | listen
          | look | match | multiply | put | read | rearrange | rewrite | simplify | solve | subtract
          | tick | underline | use | work | write ) \b
    | 下列 | 各[題题] | 填[上空在入寫写充] | 圈出 | [選选][擇择出] | [計计口]算 | 算一算 | 得[數数] | 解方程
    | 因式分解 | 回答問題 | [選选][詞词] | 配對
    """
)
# Under these, the exact value of a calculation is not its answer.
INEXACT_INSTRUCTION = _compile_pattern(
    r"""
      estimat | approximat | \bround | nearest | correct\ to | significant | decimal\ place | true\ or\ false
    | 估[算計计一] | 近似 | 四[捨舍]五入 | 取至 | [準准][確确]至 | 保留 | 判[斷断] | 改[錯错]
    """
)
# Words that only ask for the calculation that follows them.
CALCULATION_PROMPT = _compile_pattern(
    r"""
    [^\d?]* (?: calculate | evaluate | work\ out | simplify | solve | fill\ in | find\ the\ (?:value|missing)
             | [計计口]算 | 算一算 | 得[數数] | [直豎竖]式 | 化[簡简] | [約约][簡简分]
             | 解方程 | 填[上空] | 比[較较] | expand | factori[sz]e | 展[開开] | 因式分解 )
    [^\d?]*
    """
)
ALGEBRA_VERB = _compile_pattern(
    r"expand | simplify | factori[sz]e | 展[開开] | 化[簡简] | 因式分解 | 分解因式"
)
# As in "Calculate 25 × 4" or "因式分解 x² − 9".
LEADING_VERB = _compile_pattern(
    rf"""
    (?: calculate | evaluate | solve | [計计]算 | 解方程 | {ALGEBRA_VERB.pattern} ) [\s:]*+
    (?! .* (?:[a-z]{{4}}|[\u4e00-\u9fff]) ) (?= .*[-+×÷] )
    """
)
WORD_PROBLEM = _compile_pattern(
    r"""
      how\ (?:many|much|long|far|old) | (?<![A-D]\.\ )what\ is | 多少 | [幾几].{0,3}\?
    | ^ (?=.*\d\D+\d)      # a sentence with two numbers
      (?: (?:[^a-z]*+[a-z]++){8} | (?:[^\u4e00-\u9fff]*+[\u4e00-\u9fff]){12} )
    """
)
# Four English words or six Chinese characters. A title or a caption is shorter.
SENTENCE = _compile_pattern(r"^(?: (?:[^a-z]*+[a-z]++){4} | (?:[^\u4e00-\u9fff]*+[\u4e00-\u9fff]){6} )")
# Final punctuation, or the letter of a chosen option.
SENTENCE_END = re.compile(r"(?:[.。?!！]\W*| [A-F])$")
# Beside calculations, a sentence is a question only with a question mark, a blank or a number.
QUESTION_CUE = _compile_pattern(r"\? | (?: [_\d] | \(\s*\) ) .* [.。] \W* $")
OPTION = re.compile(r"\W*O?[A-F][.、]")
HEADER_OR_FOOTER = _compile_pattern(
    r"""
      \b (?:name|class|date|score|time) \s* : | \b marks \b | © | copyright | www\. | \b ltd \b
    | 姓\W*名 | 班[別级級] | 日期 | 成[績绩] | 出版
    """
)
PRICE = _compile_pattern(r"[$¥￥] \s* \d | \d \s* 元 | \d \. \d\d? $")
RECEIPT_OR_MENU_TERM = _compile_pattern(
    r"""
      \b (?: (?:sub)?total | cash | change | discount | receipt | invoice | qty | visa | octopus | tel
           | thank\ you | menu | service\ charge ) \b
    | 收[據据] | [發发]票 | [小合總总][計计] | [現现]金 | 找[續贖零] | 折扣 | 八達通 | [電电][話话] | 惠顧
    | 餐牌 | 菜[單单] | 套餐 | 服[務务][費费]
    """
)


def is_receipt_or_menu(texts: list[str]) -> bool:
    """Return whether the lines have a shop's terms and prices, but no instruction and no question."""
    terms = {term.lower() for text in texts for term in RECEIPT_OR_MENU_TERM.findall(text)}
    has_task = any("?" in text or INSTRUCTION.search(text) for text in texts)
    return len(terms) >= MIN_SHOP_TERM_COUNT and any(map(PRICE.search, texts)) and not has_task


def remove_marks(text: str) -> str:
    return MARKS_EACH.sub("", PRINTED_MARKS.sub("", text)).strip()


def find_marks(question_text: str, instruction: str) -> float:
    """Return what one question is worth: its printed marks, its section's, or else 1."""
    match = (
        MARKS_EACH.search(question_text)
        or PRINTED_MARKS.search(question_text)
        or MARKS_EACH.search(instruction)
    )
    return max(int(match["marks"]), 1) if match else 1
