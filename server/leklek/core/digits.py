import unicodedata


def normalize_digits(text: str) -> str:
    """Return a typed code or PIN without spaces, and with full-width digits as ASCII."""
    return "".join(unicodedata.normalize("NFKC", text).split())
