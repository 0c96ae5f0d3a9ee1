import unicodedata


def normalize_name(name: str) -> str:
    """Return the form in which names match: without case, accents, spaces or punctuation."""
    characters = unicodedata.normalize("NFKD", name).casefold()
    # Punctuation is all that tells "Tax" from "Tax %", and "Customer" from "Customer #".
    return "".join(char for char in characters if char.isalnum() or char in "%#")
