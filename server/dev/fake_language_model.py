import json
import re
from collections import Counter
from typing import Any

from underhook.core.services import PromptMessage

INJURY_PATTERN = re.compile(r"\b(hurts?|pain|injur\w*|sore|popped)\b", re.IGNORECASE)
INJURY_REPLY = "I can’t assess an injury. See a doctor or physiotherapist, and tell your coach."
VERB_BY_MATERIAL_TYPE = {"video": "Watch", "game": "Play", "path_step": "Study"}


def describe_struggle(sessions: list[dict[str, Any]], system: str | None) -> str:
    count = sum(system in session["struggledWith"] for session in sessions)
    if system is None or count == 0:
        return "Nothing in your log stands out as a struggle here. Keep tagging your sessions."
    name = system.replace("_", " ")
    if len(sessions) == 1:
        return f"You marked **{name}** as a struggle. Start a few rounds there next time."
    return f"You marked {name} as a struggle in **{count} of your last {len(sessions)} sessions**."


def list_suggestions(materials: list[dict[str, Any]], system: str | None) -> list[str]:
    material_by_type = {
        material["type"]: material for material in materials if material["system"] == system
    }
    return [
        f"- {VERB_BY_MATERIAL_TYPE[material_type]} **{material['title']}**"
        + (f" [{material['key']}]" if "key" in material else "")
        for material_type, material in material_by_type.items()
    ]


class FakeLanguageModel:
    """Fills an English template from the JSON of the last message."""

    async def generate_reply(self, messages: list[PromptMessage]) -> str:
        data = json.loads(messages[-1].content)
        if INJURY_PATTERN.search(data.get("question", "")):
            return INJURY_REPLY
        sessions = [data["session"]] if "session" in data else data["sessions"]
        struggles = Counter(system for session in sessions for system in session["struggledWith"])
        systems = [
            *data.get("mentionedSystems", []),
            *(system for system, _ in struggles.most_common()),
        ]
        system = systems[0] if systems else data["focus"] or None
        paragraphs = [
            describe_struggle(sessions, system),
            "\n".join(list_suggestions(data["materials"], system)),
        ]
        if data["focus"]:
            paragraphs.append(f"**This week:** keep working on {data['focus'].replace('_', ' ')}.")
        return "\n\n".join(filter(None, paragraphs))
