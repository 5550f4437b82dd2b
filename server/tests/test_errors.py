def test_unknown_path_returns_error_body(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")
