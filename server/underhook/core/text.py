"""Normalization of typed and pasted text, for storage and for search."""

import re
import unicodedata

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true

# Control characters except whitespace, soft hyphen, zero-width space, direction marks and BOM.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]"
)
# Half of an emoji that was cut in two. UTF-8 cannot encode it.
LONE_SURROGATES = re.compile(r"[\ud800-\udfff]")
ACCENTS_AND_QUOTES = re.compile(r"[\u0300-\u036f\ufe0f'‘’ʼ`\"“”«»]")
DASHES = re.compile(r"[-\u2010-\u2015\u2212]")
UNDECOMPOSED_LETTERS = str.maketrans({"œ": "oe", "æ": "ae", "ø": "o", "ł": "l", "đ": "d", "ı": "i"})


def clean_multiline_text(text: str) -> str:
    visible_text = LONE_SURROGATES.sub("", INVISIBLE_CHARACTERS.sub("", text))
    return "\n".join(unicodedata.normalize("NFC", visible_text).splitlines()).strip()


def clean_single_line_text(text: str) -> str:
    return " ".join(clean_multiline_text(text).split())


def normalize_code(text: str) -> str:
    """Reduce a typed sign-in or invite code to upper-case letters and digits."""
    characters = unicodedata.normalize("NFKC", text).upper()
    return "".join(character for character in characters if character.isalnum())


def normalize_search_text(text: str) -> str:
    """Remove differences of case, accents, quotes, dashes and spacing."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    plain_text = ACCENTS_AND_QUOTES.sub("", decomposed_text).translate(UNDECOMPOSED_LETTERS)
    return clean_single_line_text(DASHES.sub(" ", plain_text))


def build_search_filter(column: SQLColumnExpression[str], search: str) -> ColumnElement[bool]:
    """Match rows whose normalized `column` contains every word of `search` literally."""
    words = normalize_search_text(search).split()
    return and_(true(), *(column.contains(word, autoescape=True) for word in words))
