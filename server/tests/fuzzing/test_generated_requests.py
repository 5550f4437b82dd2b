"""Requests that schemathesis derives from openapi.json, valid and invalid.

Every run sends the same requests. FUZZ_EXAMPLE_COUNT=500 searches deeper.
"""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import content_type_conformance, not_a_server_error

from tests.auth.helpers import build_headers
from tests.fuzzing.operations import OPERATIONS, SPECIFICATION, list_operation_labels

# response_schema_conformance cannot load a response schema with prefixItems, as coordinates have.
CHECKS = [not_a_server_error, content_type_conformance]
FUZZ_SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", 25)),
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)

schema = schemathesis.openapi.from_dict(SPECIFICATION)


def fuzz_operation(app, label, existing_id, headers=None):
    operation = schema.find_operation_by_label(label)
    strategies = [operation.as_strategy(mode) for mode in GenerationMode]
    if "{id}" in label:
        strategies += [
            operation.as_strategy(mode, path_parameters={"id": existing_id})
            for mode in GenerationMode
        ]

    @FUZZ_SETTINGS
    @given(st.one_of(strategies))
    def check_response(case):
        case.call_and_validate(app=app, headers=headers, checks=CHECKS)

    check_response()


@pytest.mark.parametrize("label", OPERATIONS)
def test_guest_request_causes_no_server_error(app, existing_id, label):
    fuzz_operation(app, label, existing_id)


@pytest.mark.parametrize("label", list_operation_labels("security"))
def test_signed_in_request_causes_no_server_error(app, existing_id, tokens, label):
    # Each security scheme is named after its token.
    ((token_name,),) = OPERATIONS[label]["security"]

    fuzz_operation(app, label, existing_id, build_headers(tokens[token_name]))
