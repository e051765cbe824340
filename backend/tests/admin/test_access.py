def test_unknown_page_is_not_found(editor):
    response = editor.get("/admin/unknown")

    assert response.status_code == 404
    assert "<h1>Page not found</h1>" in response.text
