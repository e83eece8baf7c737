def truncate_text(text: str, max_length: int) -> str:
    """Shorten text to max_length with an ellipsis, between words so that "300" is never "3"."""
    if len(text) <= max_length:
        return text
    complete_words = text[:max_length].rsplit(" ", 1)[0]
    return complete_words[: max_length - 1].rstrip(".,;:") + "…"
