"""Divides text that exceeds a limit. Only the whitespace at a cut is dropped."""

SEPARATORS = ("\n\n", "\n", " ")


def split_head(text: str, max_length: int) -> tuple[str, str]:
    """Return a head of at most `max_length` characters, and the rest."""
    if len(text) <= max_length:
        return text, ""
    cut_indexes = (text.rfind(mark, max_length // 2, max_length + 1) for mark in SEPARATORS)
    cut_index = next((index for index in cut_indexes if index > 0), max_length)
    return text[:cut_index].rstrip(), text[cut_index:].lstrip()


def split_text(text: str, max_length: int) -> list[str]:
    parts = []
    while text:
        head, text = split_head(text, max_length)
        parts.append(head)
    return parts


def join_paragraphs(*paragraphs: str | None) -> str:
    return "\n\n".join(filter(None, paragraphs))
