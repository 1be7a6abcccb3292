from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import JSON, Label, Select, Uuid, bindparam, func, select
from sqlalchemy.orm import InstrumentedAttribute, aliased

from underhook.features.accounts.models import User

Column = InstrumentedAttribute[Any]
Statement = Select[*tuple[Any, ...]]

USER_ID = bindparam("user_id", type_=Uuid())


def select_user_name(label: str, user_id: Column) -> Label[str]:
    user = aliased(User)
    return select(user.display_name).where(user.id == user_id).label(label)


def nest_values(label: str, statement: Select[Any]) -> Label[Any]:
    """Return the values of a correlated single-column `statement` as a JSON array."""
    return func.to_json(func.array(statement.scalar_subquery()), type_=JSON).label(label)


def nest_rows(label: str, statement: Statement) -> Label[Any]:
    """Return the rows of a correlated `statement` as a JSON array of objects."""
    arguments: list[object] = []
    for name, column in statement.selected_columns.items():
        arguments += [to_camel(name), column]
    return nest_values(label, statement.with_only_columns(func.json_build_object(*arguments)))
