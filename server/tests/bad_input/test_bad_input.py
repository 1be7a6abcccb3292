"""Sends each operation's valid request from the authorization matrix with one input replaced."""

import json
from urllib.parse import quote, urlencode

import pytest
from httpx import MockTransport, Response
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

import tests.authorization.cases  # noqa: F401  (fills ACCESS_CASES)
from dev.settings import SERVER_DIRECTORY
from tests.authorization.matrix import ACCESS_CASES, Scenario
from tests.bad_input.strategies import build_mutations
from tests.support.api import ApiClient

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
OPERATIONS = {
    operation["operationId"]: operation | {"path": path}
    for path, operation_by_method in OPENAPI["paths"].items()
    for operation in operation_by_method.values()
}


@pytest.fixture
async def valid_request(api, context, coach, student, operation_id):
    case = ACCESS_CASES[operation_id]
    caller = coach if "coach" in case.outcome_by_caller else student
    send = await case.arrange(Scenario(api, context, coach, student))
    recorder = ApiClient(
        transport=MockTransport(lambda _request: Response(204)),
        base_url=api.base_url,
        headers=caller.headers,
    )
    recorder.id = caller.id
    return (await send(recorder)).request


def apply_mutation(request, path_template, location, name, value):
    """Return the URL and the body of `request` with one input replaced by `value`."""
    segments, query, body = request.url.path.split("/"), dict(request.url.params), request.content
    match location:
        case "path":
            segments[path_template.split("/").index(f"{{{name}}}")] = quote(
                str(value), safe="", errors="surrogatepass"
            )
        case "query":
            query[name] = value
        case "body":
            body = json.dumps(json.loads(body or "{}") | {name: value})
        case "whole_body":
            body = json.dumps(value)
    return f"{'/'.join(segments)}?{urlencode(query, doseq=True, errors='surrogatepass')}", body


@pytest.mark.parametrize("operation_id", OPERATIONS)
@settings(max_examples=30, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
@given(data=st.data())
async def test_bad_input_causes_no_server_error(api, valid_request, operation_id, data):
    operation = OPERATIONS[operation_id]
    mutation = data.draw(build_mutations(operation, OPENAPI["components"]["schemas"]))
    url, body = apply_mutation(valid_request, operation["path"], *mutation)
    headers = {"content-type": "application/json", **valid_request.headers}
    headers.pop("content-length", None)

    response = await api.anonymous.request(valid_request.method, url, content=body, headers=headers)

    assert response.status_code < 500
