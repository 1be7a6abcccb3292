from underhook.features.materials.search import Material

MAX_DESCRIPTION_LENGTH = 400


def describe_material(material: Material) -> dict[str, str | None]:
    """Return the fields of `material` that a model prompt carries."""
    return {
        "type": material.type,
        "title": material.title,
        "system": material.system,
        "description": material.description[:MAX_DESCRIPTION_LENGTH],
    }
