import re
from collections import Counter
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.enums import System
from underhook.core.schemas import remove_duplicates
from underhook.core.services import PromptMessage
from underhook.features.assistant.models import AssistantExchange
from underhook.features.assistant.schemas import AssistantRequest
from underhook.features.focus.service import find_named_system
from underhook.features.materials.prompts import describe_material
from underhook.features.materials.search import (
    Material,
    find_materials_by_system,
    find_materials_by_text,
)
from underhook.features.model_access.generation import build_prompt

HISTORY_EXCHANGE_COUNT = 5
STRUGGLE_COUNT = 2
MATERIALS_PER_TYPE = 2
CITATION_PATTERN = re.compile(r" ?\[(M\d+(?:, ?M\d+)*)\]")

TASK = """\
Answer "question" in its own language and in under 150 words, using the student's "sessions", \
"focus" and "pathProgress". Cite up to three materials by writing each one's key in square \
brackets after its title, like [M1]."""


def list_relevant_systems(request: AssistantRequest) -> list[System]:
    struggles = Counter(system for log in request.sessions for system in log.struggled_with)
    top_struggles = [system for system, _ in struggles.most_common(STRUGGLE_COUNT)]
    focus_system = find_named_system(request.focus)
    return [*request.mentioned_systems, *top_struggles, *([focus_system] if focus_system else [])]


async def get_materials_by_key(
    session: AsyncSession, user_id: UUID, request: AssistantRequest
) -> dict[str, Material]:
    systems = list_relevant_systems(request)
    materials = [
        *await find_materials_by_system(session, user_id, systems, MATERIALS_PER_TYPE),
        *await find_materials_by_text(session, user_id, request.question),
    ]
    return {
        f"M{number}": material for number, material in enumerate(remove_duplicates(materials), 1)
    }


async def load_history(session: AsyncSession, user_id: UUID) -> list[PromptMessage]:
    exchanges = await session.scalars(
        select(AssistantExchange)
        .where(AssistantExchange.user_id == user_id)
        .order_by(AssistantExchange.created_at.desc())
        .limit(HISTORY_EXCHANGE_COUNT)
    )
    messages = []
    for exchange in reversed(exchanges.all()):
        messages += [
            PromptMessage("user", exchange.question),
            PromptMessage("assistant", exchange.answer),
        ]
    return messages


def build_question_prompt(
    request: AssistantRequest, material_by_key: dict[str, Material], history: list[PromptMessage]
) -> list[PromptMessage]:
    data = request.model_dump(by_alias=True, exclude={"request_id"})
    data["materials"] = [
        {"key": key, **describe_material(material)} for key, material in material_by_key.items()
    ]
    return build_prompt(TASK, data, history)


def extract_citations(reply: str, material_by_key: dict[str, Material]) -> tuple[str, list[UUID]]:
    """Return `reply` without its citations, and the cited ids. Unknown keys are dropped."""
    keys = re.findall(r"M\d+", " ".join(CITATION_PATTERN.findall(reply)))
    material_ids = [material_by_key[key].id for key in keys if key in material_by_key]
    return CITATION_PATTERN.sub("", reply), remove_duplicates(material_ids)
