import re
from collections.abc import Collection, Mapping


def compile_mention_pattern(names: Collection[str]) -> re.Pattern[str]:
    """Match "@" and the longest of `names`, as whole words. `names` must not be empty."""
    alternatives = "|".join(re.escape(name) for name in sorted(names, key=len, reverse=True))
    return re.compile(rf"(?<!\w)@({alternatives})(?!\w)")


def find_mentioned_names(body: str, names: Collection[str]) -> set[str]:
    return set(compile_mention_pattern(names).findall(body)) if names else set()


def rename_mentions(body: str, current_name_by_written_name: Mapping[str, str]) -> str:
    if not current_name_by_written_name:
        return body
    pattern = compile_mention_pattern(current_name_by_written_name)
    return pattern.sub(lambda match: f"@{current_name_by_written_name[match[1]]}", body)
