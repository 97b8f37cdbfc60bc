"""Regroups a stream's chunks into clauses. The clauses do not depend on where the chunks were cut."""

import re

# A shorter clause, such as an item of "A, B or C", is judged together with what follows its comma.
MIN_COMMA_CLAUSE_LENGTH = 24

# Each alternative needs the next character, so "3." waits to see whether "5" follows.
CLAUSE_END = re.compile(
    r"""
      [.!?;] ["'”’)*]* (?=\s)
    | [。！？；] [」』”）*]* (?=[^。！？；」』”）*])
    | (?<=\S) (?=\n)
    | (?P<comma> (?<!thousand)(?<!million) ,(?=\s) | ，(?=[^」』”]) )
    """,
    re.VERBOSE,
)


def is_complete_clause(text: str, clause_end: re.Match[str]) -> bool:
    if not clause_end["comma"]:
        return True
    is_inside_latex = text.count("$") % 2 == 1 or text.count("{") > text.count("}")
    return len(text) >= MIN_COMMA_CLAUSE_LENGTH and not is_inside_latex


class ClauseSplitter:
    def __init__(self) -> None:
        # The text after the last complete clause.
        self.remainder = ""

    def add_chunk(self, chunk: str) -> list[str]:
        """Return the clauses that `chunk` completes, each with its leading whitespace."""
        self.remainder += chunk
        clauses = []
        while clause := self._find_first_clause():
            clauses.append(clause)
            self.remainder = self.remainder.removeprefix(clause)
        return clauses

    def _find_first_clause(self) -> str | None:
        for clause_end in CLAUSE_END.finditer(self.remainder):
            clause = self.remainder[: clause_end.end()]
            if is_complete_clause(clause, clause_end):
                return clause
        return None
