import pytest

INDUSTRY_TREE = """\
- slug: services
  name_ja: サービス
  name_en: Services
  icon_name: concierge-bell
  industries:
    - { slug: hotels, name_ja: ホテル, name_en: Hotels, icon_name: hotel, aliases: [宿泊] }
"""


@pytest.fixture
def write_content(tmp_path):
    """Write a file in `tmp_path`, a content directory whose only industry is Hotels."""

    def write_file(relative_path, text):
        path = tmp_path / relative_path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(text, encoding="utf-8")

    write_file("industries.yaml", INDUSTRY_TREE)
    return write_file
