XP_PER_LEVEL = 500
POINTS_PER_SKILL_LEVEL = 100


def calculate_level(xp: int) -> int:
    return xp // XP_PER_LEVEL + 1


def calculate_skill_level(points: int) -> int:
    return points // POINTS_PER_SKILL_LEVEL + 1


def calculate_skill_level_fraction(points: int) -> float:
    """Return the progress from the current skill level to the next, from 0 to 1."""
    return points % POINTS_PER_SKILL_LEVEL / POINTS_PER_SKILL_LEVEL
