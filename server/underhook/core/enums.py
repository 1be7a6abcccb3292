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


class ChildBelt(StrEnum):
    """The kids' belts, then the adult belts that children of 16 and 17 can hold."""

    WHITE = auto()
    GREY_WHITE = auto()
    GREY = auto()
    GREY_BLACK = auto()
    YELLOW_WHITE = auto()
    YELLOW = auto()
    YELLOW_BLACK = auto()
    ORANGE_WHITE = auto()
    ORANGE = auto()
    ORANGE_BLACK = auto()
    GREEN_WHITE = auto()
    GREEN = auto()
    GREEN_BLACK = auto()
    BLUE = auto()
    PURPLE = auto()
    BROWN = auto()
    BLACK = auto()
