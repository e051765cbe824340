"""Reads back-office pages and submits their forms as a browser would."""

import html
import re
from html.parser import HTMLParser


class _ItemFormParser(HTMLParser):
    def __init__(self):
        super().__init__()
        self.values = {}
        self._is_in_form = False
        self._select_name = None
        self._textarea_name = None

    def handle_starttag(self, tag, attribute_pairs):
        attributes = dict(attribute_pairs)
        name = attributes.get("name")
        if tag == "form":
            self._is_in_form = attributes.get("id") == "item-form"
        if not self._is_in_form:
            return
        if tag == "input" and (attributes["type"] not in ("checkbox", "file") or "checked" in attributes):
            self.values[name] = attributes.get("value", "")
        elif tag == "textarea":
            self._textarea_name = name
        elif tag == "select":
            self._select_name = name
        elif (
            tag == "option" and self._select_name and ("selected" in attributes or self._select_name not in self.values)
        ):
            self.values[self._select_name] = attributes["value"]

    def handle_data(self, data):
        if self._textarea_name:
            self.values[self._textarea_name] = data.strip()

    def handle_endtag(self, tag):
        self._textarea_name = None
        if tag == "select":
            self._select_name = None


def read_form(response):
    parser = _ItemFormParser()
    parser.feed(response.text)
    return parser.values


def submit_form(editor, page, changes=None, files=None):
    """Post the form of `page`, a response or a URL, with `changes`. A value of None unchecks a checkbox."""
    if isinstance(page, str):
        page = editor.get(page).raise_for_status()
    values = {name: str(value) for name, value in (read_form(page) | (changes or {})).items() if value is not None}
    return editor.post(page.url.path, values, files=files)


def list_field_errors(response):
    return {name: html.unescape(text) for name, text in re.findall(r'id="([\w-]+)-error">([^<]+)<', response.text)}


def list_row_ids(response):
    return re.findall(r'<tr id="item-([\w-]+)"', response.text)


def get_item_id(response):
    return response.url.path.rsplit("/", 1)[1]
