def test_response_forbids_caching(api_client):
    assert api_client.get("/profile").headers["Cache-Control"] == "no-store"
