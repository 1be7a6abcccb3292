"""Word-prefix search on a tsvector with a GIN index.

Tokens are built here instead of by `to_tsvector`, so that `normalize_search_text` applies.
"""

import re

from sqlalchemy import ColumnElement, cast, true
from sqlalchemy.dialects.postgresql import TSQUERY

from underhook.core.text import normalize_search_text
from underhook.features.games.models import Game

WORD_OR_SYMBOL = re.compile(r"\w+|\S")
APOSTROPHES = re.compile("['‘’ʼ`]")
# PostgreSQL refuses a lexeme of 2 KB or more.
MAX_TOKEN_LENGTH = 100


def quote_token(token: str) -> str:
    escaped_token = token[:MAX_TOKEN_LENGTH].replace("\\", "\\\\").replace("'", "''")
    return f"'{escaped_token}'"


def list_quoted_tokens(text: str) -> list[str]:
    return [quote_token(token) for token in WORD_OR_SYMBOL.findall(normalize_search_text(text))]


def build_text_vector(text: str) -> str:
    """Index a word with an apostrophe both whole and split, so that "épaule" finds "l'épaule"."""
    return " ".join(list_quoted_tokens(text) + list_quoted_tokens(APOSTROPHES.sub(" ", text)))


def build_search_vector(game: Game) -> str:
    texts = [game.title, game.description, game.start_position, *game.win_conditions, *game.tags]
    return build_text_vector(" ".join(texts))


def build_game_search_filter(search: str) -> ColumnElement[bool]:
    """Match the games in which every word of `search` is the prefix of some word."""
    query = " & ".join(f"{token}:*" for token in list_quoted_tokens(search))
    return Game.search_vector.bool_op("@@")(cast(query, TSQUERY)) if query else true()
