def test_unknown_path_returns_error_body(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_body_that_is_no_object_is_named_as_the_field(client):
    assert list(client.post("/auth/code", json=["anna@example.com"]).json["fields"]) == ["body"]


def test_message_of_a_validator_has_no_library_prefix(client):
    response = client.post("/auth/verify", json={"email": "anna@example.com", "code": "abcdef"})

    assert response.json["message"] == "code: code must have 6 digits"
