import json

from dev.settings import REPOSITORY_DIRECTORY
from genba.admin.sections.industries import list_icon_names
from genba.catalogue_files.reader import read_industry_tree
from genba.config import CONTENT_DIRECTORY


def test_editors_choose_from_the_icons_that_the_app_bundles():
    shared_file = REPOSITORY_DIRECTORY / "test-cases" / "industry-icons.json"

    assert list_icon_names() == json.loads(shared_file.read_text())["iconNames"]


def test_every_bundled_icon_can_be_chosen():
    assert {industry.icon_name for industry in read_industry_tree(CONTENT_DIRECTORY)} <= set(list_icon_names())


def test_icon_names_an_industry_that_has_it(editor, create_item):
    create_item("industries")

    assert "House (as in Real Estate)" in editor.get("/admin/industries/new").text
