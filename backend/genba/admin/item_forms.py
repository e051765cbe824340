"""The page that creates or edits one item, and what happens when its form is posted."""

from dataclasses import dataclass
from functools import partial
from typing import Any
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy.orm import Session
from starlette.datastructures import FormData

from genba.admin.conflicts import list_differences
from genba.admin.fields import Form, Message, RecordingField, iterate_fields
from genba.admin.rendering import get_translator, redirect_to, render_page
from genba.admin.sections.base import FormScope, Section
from genba.context import AppContext
from genba.services.editing.items import compute_version, get_item, save_item
from genba.services.editing.listing import fetch_industries, find_editor_email
from genba.services.editing.rules import RuleViolationError
from genba.services.media import build_audio_url


class _InvalidFormError(Exception):
    pass


class _StaleFormError(Exception):
    """The item was changed or removed after the form was loaded."""


@dataclass(frozen=True)
class ItemFormPage:
    request: Request
    context: AppContext
    section: Section[Any]
    # None on the page that creates an item.
    item_id: UUID | None

    def show(self, initial_data: dict[str, object]) -> Response:
        """Render the stored item, or a new one that starts with `initial_data`."""
        with self.context.session_factory.begin() as session:
            scope = self._load_scope(session)
            form = self._create_stored_form(scope) if scope.item else self.section.form_class(data=initial_data)
            return self._render(scope, form, self._compute_version(scope))

    def submit(self, form_data: FormData, editor_id: UUID) -> Response:
        form = self.section.form_class(form_data)
        version = str(form_data.get("version", ""))
        recording_fields = [field for field in iterate_fields(form) if isinstance(field, RecordingField)]
        for field in recording_fields:
            field.store_upload(self.context.settings.media_directory)

        # A refused upload goes on to validation, which reports it.
        if "action" in form_data and not any(field.upload_error for field in recording_fields):
            return self._render_unsaved(self.section.apply_action(form, str(form_data["action"])), version, 200)
        try:
            item_id = self._save(form, version, editor_id)
        except _StaleFormError:
            return self._render_conflict(form)
        except _InvalidFormError:
            return self._render_unsaved(form, version, 422)
        except RuleViolationError as error:
            form[error.field_name].errors = [Message(f"validation.{error.code}", error.parameters)]
            return self._render_unsaved(form, version, 422)
        message = get_translator(self.request)("items.saved")
        return redirect_to(self.request, f"/admin/{self.section.name}/{item_id}", message)

    def _save(self, form: Form, version: str, editor_id: UUID) -> UUID:
        item_type = self.section.item_type
        with self.context.session_factory.begin() as session, item_type.open_write(session, editor_id) as write:
            # The version and the choices are read under the write's lock, so they hold until the commit.
            scope = self._load_scope(session)
            self.section.prepare_form(scope, form)
            if not form.validate():
                raise _InvalidFormError
            if scope.item and (scope.item.deleted_at or version != self._compute_version(scope)):
                raise _StaleFormError
            return save_item(write, item_type, scope.item, self.section.read_changes(scope, form)).id

    def _render_unsaved(self, form: Form, version: str, status_code: int) -> Response:
        with self.context.session_factory.begin() as session:
            return self._render(self._load_scope(session), form, version, status_code)

    def _render_conflict(self, form: Form) -> Response:
        """Show both versions. The form gets the current version, so saving it again is a deliberate overwrite."""
        with self.context.session_factory.begin() as session:
            scope = self._load_scope(session)
            stored_form = self._create_stored_form(scope)
            self.section.prepare_form(scope, stored_form)
            differences = list_differences(scope.translate, stored_form, form)
            return self._render(scope, form, self._compute_version(scope), 409, differences=differences)

    def _load_scope(self, session: Session) -> FormScope[Any]:
        item = get_item(session, self.section.item_type, self.item_id) if self.item_id else None
        return FormScope(session, get_translator(self.request), fetch_industries(session), item)

    def _compute_version(self, scope: FormScope[Any]) -> str:
        return compute_version(self.section.item_type, scope.item) if scope.item else ""

    def _create_stored_form(self, scope: FormScope[Any]) -> Form:
        return self.section.form_class(data=self.section.get_form_data(scope.session, scope.item))

    def _render(
        self, scope: FormScope[Any], form: Form, version: str, status_code: int = 200, **values: object
    ) -> Response:
        self.section.prepare_form(scope, form)
        return render_page(
            self.request,
            f"{self.section.name}/form.html",
            status_code,
            section=self.section.name,
            item=scope.item,
            form=form,
            version=version,
            industries=scope.industries,
            editor_email=find_editor_email(scope.session, scope.item) if scope.item else None,
            build_audio_url=partial(build_audio_url, can_synthesize=self.context.speech_synthesizer is not None),
            **self.section.get_template_values(scope, form),
            **values,
        )
