"""English and Chinese practice questions, kept as one YAML file per topic in `topics/`."""

from leklek.worksheets.banks.questions import BankQuestion, find_bank_question, load_bank
from leklek.worksheets.banks.source import list_bank_topics

__all__ = ["BankQuestion", "find_bank_question", "list_bank_topics", "load_bank"]
