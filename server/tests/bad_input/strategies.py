"""Hypothesis strategies for extreme and malformed values of an OpenAPI schema."""

from hypothesis import strategies as st

WRONG_TYPES = [None, True, 1.5, "", "\x00", [], [None], {}]
STRINGS_BY_FORMAT = {
    "date": ["0001-01-01", "1970-01-01", "2200-01-01", "9999-12-31", "2027-02-30"],
    "date-time": [
        "0001-01-01T00:00:00+14:00",
        "2200-01-01T00:00:00Z",
        "9999-12-31T23:59:59-12:00",
        "2027-01-13T12:00:00",
    ],
    "time": ["00:00", "23:59:59.999999", "18:00+05:00", "25:00"],
    "uuid": ["00000000-0000-0000-0000-000000000000", "1"],
}
EDGE_CASE_STRINGS = [" ", "a\x00b", "\ud800", "%_\\'\"&|!:*(", "\u0301", "ﷺ" * 30, "x" * 20_000]
EXTREME_INTEGERS = [-(2**63), -1, 0, 2**31, 2**63, 10**400]


def build_bad_values(schema, components):
    if "$ref" in schema:
        return build_bad_values(components[schema["$ref"].split("/")[-1]], components)
    if "anyOf" in schema:
        return st.one_of(build_bad_values(option, components) for option in schema["anyOf"])
    match schema.get("type"):
        case "string" if schema.get("format") in STRINGS_BY_FORMAT:
            return st.sampled_from(STRINGS_BY_FORMAT[schema["format"]])
        case "string":
            return (
                st.sampled_from([*EDGE_CASE_STRINGS, "ﷺ" * schema.get("maxLength", 1)]) | st.text()
            )
        case "integer" | "number":
            bounds = [int(schema[name]) for name in ("minimum", "maximum") if name in schema]
            return st.sampled_from(EXTREME_INTEGERS + bounds)
        case "array":
            return st.lists(build_bad_values(schema["items"], components), max_size=2)
        case "object" if "properties" in schema:
            properties = schema["properties"].items()
            return st.fixed_dictionaries(
                {name: build_bad_values(item, components) for name, item in properties}
            )
    return st.sampled_from(WRONG_TYPES)


def build_mutations(operation, components):
    """Return a strategy for (location, name, value), which replaces one input of `operation`."""
    inputs = [
        (item["in"], item["name"], item["schema"]) for item in operation.get("parameters", [])
    ]
    body_schema = operation.get("requestBody", {}).get("content", {}).get("application/json")
    if body_schema:
        properties = (
            components[body_schema["schema"]["$ref"].split("/")[-1]]["properties"]
            if "$ref" in body_schema["schema"]
            else {}
        )
        inputs += [("body", name, schema) for name, schema in properties.items()]
        inputs += [("whole_body", None, body_schema["schema"]), ("whole_body", None, {})]
    return st.one_of(
        st.just(("whole_body", None, "x" * 2_000_000)),
        *(
            st.tuples(st.just(location), st.just(name), build_bad_values(schema, components))
            for location, name, schema in inputs
        ),
    )
