"""Converts a model's LaTeX and inline Markdown to the plain notation of leklek.maths.types."""

import re

SYMBOL_BY_COMMAND = {
    "times": "×",
    "cdot": "×",
    "div": "÷",
    "pm": "±",
    "le": "≤",
    "leq": "≤",
    "ge": "≥",
    "geq": "≥",
    "lt": "<",
    "gt": ">",
    "ne": "≠",
    "neq": "≠",
    "approx": "≈",
    "sqrt": "√",
    "pi": "π",
    "theta": "θ",
    "alpha": "α",
    "beta": "β",
    "Delta": "Δ",
    "angle": "∠",
    "triangle": "△",
    "circ": "°",
    "square": "_",
    "dots": "…",
    "ldots": "…",
    "cdots": "…",
    "to": "→",
    "rightarrow": "→",
    "Rightarrow": "→",
    "quad": " ",
    "left": "",
    "right": "",
    "displaystyle": "",
}

DOLLAR_MATH = re.compile(
    r"""
    \$ (?P<body> [^$\s] (?:[^$]*[^$\s])? ) (?<!HK) \$ (?!\d)  # "$5 and $3" is money
    | \$ [ ] (?P<spaced_body> [^$]+ ) [ ] \$ (?![ ]?\d)
    """,
    re.VERBOSE,
)
DELIMITER = re.compile(r"\$\$|\\[()\[\]]|\\(?:begin|end)\{[a-z*]+\}|\*\*|`|(?<!\S)#+ ")
INNERMOST_GROUP = re.compile(
    r"""
      (?P<whole>\d)? \\[dt]?frac \s* \{ (?P<numerator>[^{}]*) \} \s* \{ (?P<denominator>[^{}]*) \}
    | (?P<operator> \^ | \\sqrt ) \{ (?P<operand>[^{}]*) \}
    | (?: \\(?![dt]?frac|sqrt)[A-Za-z]+ | _ | (?<=\d)(?=\{,) ) \{ (?P<content>[^{}]*) \}
    """,
    re.VERBOSE,
)
SHORT_FRACTION = re.compile(r"\\[dt]?frac ?(\d)(\d)")
COMMAND = re.compile(r"(?:\^(?=\\circ))?\\(?:(?P<name>[A-Za-z]+)|(?P<escaped>[%$_{}])|[,;:! \\])")
SINGLE_TERM = re.compile(r"[\d.]+|[A-Za-z]|\\[A-Za-z]+")
EMPHASIS = re.compile(r"(?<![A-Za-z0-9)])\*(?P<body>[^*\s](?:[^*]*[^*\s])?)\*(?![A-Za-z0-9(])")
LINK = re.compile(r"!\[[^\]]*\]\([^)]*\)|\[(?P<label>[^\]]*)\]\(\w+:[^)]*\)|https?://[!-~]+")


def bracket_term(term: str) -> str:
    term = term.strip()
    return term if SINGLE_TERM.fullmatch(term) else f"({term})"


def convert_group(match: re.Match[str]) -> str:
    if match["operator"]:
        return ("^" if match["operator"] == "^" else "√") + bracket_term(match["operand"])
    if match["content"] is not None:
        return match["content"]
    fraction = f"{bracket_term(match['numerator'])}/{bracket_term(match['denominator'])}"
    return f"{match['whole']} {fraction}" if match["whole"] else fraction


def convert_command(match: re.Match[str]) -> str:
    """A command without a symbol, such as \\sin, keeps its name."""
    if match["name"]:
        return SYMBOL_BY_COMMAND.get(match["name"], match["name"])
    return match["escaped"] or " "


def convert_to_plain_notation(text: str) -> str:
    text = DOLLAR_MATH.sub(r"\g<body>\g<spaced_body>", DELIMITER.sub("", text))
    text = SHORT_FRACTION.sub(r"\\frac{\1}{\2}", text)
    while INNERMOST_GROUP.search(text):
        text = INNERMOST_GROUP.sub(convert_group, text)
    text = COMMAND.sub(convert_command, text)
    return LINK.sub(r"\g<label>", EMPHASIS.sub(r"\g<body>", text))
