async def test_operator_contact_comes_from_settings(api, context, monkeypatch):
    monkeypatch.setattr(context.settings, "operator_name", "Example Inc.")
    monkeypatch.setattr(context.settings, "operator_email", "legal@example.com")

    operator = await api.anonymous.get_json("/operator")

    assert operator == {"name": "Example Inc.", "email": "legal@example.com"}
