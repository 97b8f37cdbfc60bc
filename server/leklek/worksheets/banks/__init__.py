"""English and Chinese practice questions, kept as one YAML file per topic in `topics/`."""

from leklek.worksheets.banks.questions import BankQuestion, load_bank
from leklek.worksheets.banks.source import list_bank_topics

__all__ = ["BankQuestion", "list_bank_topics", "load_bank"]
