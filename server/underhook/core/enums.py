"""Enums that several features share."""

from enum import StrEnum, auto


class Locale(StrEnum):
    EN = "en"
    FR_CA = "fr-CA"


class AdultBelt(StrEnum):
    WHITE = auto()
    BLUE = auto()
    PURPLE = auto()
    BROWN = auto()
    BLACK = auto()


class System(StrEnum):
    """A family of jiu-jitsu positions or submissions."""

    STANDING = auto()
    CLOSED_GUARD = auto()
    OPEN_GUARD = auto()
    HALF_GUARD = auto()
    GUARD_RETENTION = auto()
    GUARD_PASSING = auto()
    SIDE_CONTROL = auto()
    MOUNT = auto()
    BACK_CONTROL = auto()
    TURTLE = auto()
    ESCAPES = auto()
    ARMBAR = auto()
    TRIANGLE = auto()
    KIMURA = auto()
    CHOKES = auto()
    LEG_ENTANGLEMENTS = auto()
