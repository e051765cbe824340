import pytest

from genba.routes.legal import LegalPage


@pytest.mark.parametrize("language", ["ja", "en"])
@pytest.mark.parametrize("page", LegalPage)
def test_each_page_is_public_and_names_the_operator(client, settings, page, language):
    html = client.get(f"/legal/{page}", params={"lang": language}).text

    assert f'<html lang="{language}">' in html
    assert settings.operator.name in html
    assert settings.operator.email in html


def test_the_default_language_is_japanese(client):
    assert "<h1>利用規約</h1>" in client.get("/legal/terms").text


def test_the_operators_details_are_html_escaped(client, settings):
    settings.operator = settings.operator.model_copy(update={"address": "<b>1-1</b>"})

    assert "&lt;b&gt;1-1&lt;/b&gt;" in client.get("/legal/commercial-transactions").text
