from typing import Any
from uuid import UUID

from genba.admin.fields import ChoiceField, Form, JapanTimeField, ParagraphsField, TextField, require_token
from genba.admin.sections.base import FormScope, Section
from genba.clock import get_current_time
from genba.models import Article
from genba.services.editing.item_types import ARTICLES
from genba.text.tokenizer import count_tokens

LEVELS = range(1, 6)


class ArticleForm(Form):
    title = TextField(200)
    title_ja = TextField(200)
    industry_id = ChoiceField(UUID)
    level = ChoiceField(int)
    published_at = JapanTimeField(default=get_current_time)
    body = ParagraphsField(30_000, validators=[require_token])


class ArticleSection(Section[Article]):
    name = "articles"
    item_type = ARTICLES
    form_class = ArticleForm

    def prepare_form(self, scope: FormScope[Article], form: Form) -> None:
        super().prepare_form(scope, form)
        form.level.choices = scope.add_empty_choice(
            [(level, scope.translate("articles.level", level=level)) for level in LEVELS]
        )

    def get_template_values(self, scope: FormScope[Article], form: Form) -> dict[str, Any]:
        return {"word_count": count_tokens(form.body.get_text())}
