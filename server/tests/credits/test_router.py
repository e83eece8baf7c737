def test_credits_carry_the_licence_and_address(client):
    assert {
        "name": "Uppsala Conflict Data Program",
        "licence": "CC BY 4.0",
        "url": "https://ucdp.uu.se/",
    } in client.get("/credits").json()["items"]


def test_source_with_several_scopes_is_listed_once(client):
    names = [credit["name"] for credit in client.get("/credits").json()["items"]]
    assert names.count("Global Energy Monitor") == 1
