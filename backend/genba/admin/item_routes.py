"""The routes that every section has: list, create, edit, move, remove and restore."""

from typing import Annotated, Any, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Query, Request, Response
from pydantic import AfterValidator, BaseModel, BeforeValidator
from starlette.datastructures import FormData

from genba.admin.fields import clean_text
from genba.admin.item_forms import ItemFormPage
from genba.admin.rendering import get_translator, redirect_to, render_page, sanitize_return_url
from genba.admin.sections.base import Section
from genba.admin.security import CurrentEditor
from genba.errors import NotFoundError
from genba.routes.dependencies import Context
from genba.services.catalogue_removal import remove_items
from genba.services.editing.items import get_item, move_item, restore_item
from genba.services.editing.listing import fetch_industries, fetch_live_units, list_items
from genba.services.editing.rules import RuleViolationError

# A filter's "All" option submits an empty string.
OptionalId = Annotated[UUID | None, BeforeValidator(lambda value: value or None)]
CleanText = Annotated[str, AfterValidator(clean_text)]


class ListQuery(BaseModel):
    search: CleanText = ""
    status: Literal["live", "removed"] = "live"
    page: int = 1
    industry_id: OptionalId = None
    unit_id: OptionalId = None
    headword: CleanText = ""

    def get_filters(self, section: Section[Any]) -> dict[str, Any]:
        return {key: getattr(self, key) for key in section.item_type.filter_keys if getattr(self, key)}


class NewItemQuery(BaseModel):
    """The initial values of a new item's form. A form ignores those that it has no field for."""

    parent_id: OptionalId = None
    industry_id: OptionalId = None
    unit_id: OptionalId = None
    headword: CleanText = ""
    is_group: bool = False


async def _read_form(request: Request) -> FormData:
    return await request.form()


PostedForm = Annotated[FormData, Depends(_read_form)]


def _render_list(request: Request, context: Context, section: Section[Any], query: ListQuery) -> Response:
    filters = query.get_filters(section)
    is_removed = query.status == "removed"
    with context.session_factory.begin() as session:
        industries = fetch_industries(session)
        has_unit_filter = query.industry_id and "unit_id" in section.item_type.filter_keys
        units = fetch_live_units(session, query.industry_id) if has_unit_filter else []
        if query.unit_id not in {unit.id for unit in units}:
            # The form still submits the previous industry's unit when another industry is chosen.
            filters.pop("unit_id", None)
        rows, pagination = list_items(
            session, section.item_type, search=query.search, filters=filters, is_removed=is_removed, page=query.page
        )
    is_orderable = bool(section.item_type.sibling_keys) and not is_removed
    shows_all_siblings = not query.search and (section.reorder_filter is None or section.reorder_filter in filters)
    return render_page(
        request,
        f"{section.name}/list.html",
        section=section.name,
        search=query.search,
        filters=filters,
        filter_keys=section.item_type.filter_keys,
        is_removed=is_removed,
        is_orderable=is_orderable,
        can_reorder=is_orderable and shows_all_siblings,
        rows=rows,
        pagination=pagination,
        industries=industries,
        units=units,
    )


def create_section_router(section: Section[Any]) -> APIRouter:
    router = APIRouter(prefix=f"/{section.name}")
    item_type = section.item_type
    list_url = f"/admin/{section.name}"

    @router.get("")
    def show_list(request: Request, context: Context, query: Annotated[ListQuery, Query()]) -> Response:
        return _render_list(request, context, section, query)

    @router.get("/new")
    def show_new_item(request: Request, context: Context, query: Annotated[NewItemQuery, Query()]) -> Response:
        return ItemFormPage(request, context, section, None).show(query.model_dump(exclude_defaults=True))

    @router.post("/new")
    def create_item(request: Request, context: Context, editor: CurrentEditor, form_data: PostedForm) -> Response:
        return ItemFormPage(request, context, section, None).submit(form_data, editor.id)

    @router.get("/{item_id}")
    def show_item(request: Request, context: Context, item_id: UUID) -> Response:
        return ItemFormPage(request, context, section, item_id).show({})

    @router.post("/{item_id}")
    def update_item(
        request: Request, context: Context, editor: CurrentEditor, item_id: UUID, form_data: PostedForm
    ) -> Response:
        return ItemFormPage(request, context, section, item_id).submit(form_data, editor.id)

    @router.post("/{item_id}/move")
    def move_listed_item(
        request: Request,
        context: Context,
        editor: CurrentEditor,
        item_id: UUID,
        position: Annotated[int, Form()],
        return_url: Annotated[str, Form()] = "",
    ) -> Response:
        if not item_type.sibling_keys:
            raise NotFoundError(f"{section.name} cannot be reordered.")
        with context.session_factory.begin() as session, item_type.open_write(session, editor.id) as write:
            move_item(write, item_type, get_item(session, item_type, item_id), index=position - 1)
        return redirect_to(request, f"{sanitize_return_url(return_url, list_url)}#item-{item_id}")

    @router.post("/{item_id}/remove")
    def remove_item(request: Request, context: Context, editor: CurrentEditor, item_id: UUID) -> Response:
        with context.session_factory.begin() as session, item_type.open_write(session, editor.id) as write:
            remove_items(write, item_type.model, [get_item(session, item_type, item_id).id])
        return redirect_to(request, f"{list_url}/{item_id}")

    @router.post("/{item_id}/restore")
    def restore_removed_item(
        request: Request,
        context: Context,
        editor: CurrentEditor,
        item_id: UUID,
        return_url: Annotated[str, Form()] = "",
    ) -> Response:
        translate = get_translator(request)
        url = sanitize_return_url(return_url, f"{list_url}/{item_id}")
        try:
            with context.session_factory.begin() as session, item_type.open_write(session, editor.id) as write:
                restore_item(write, item_type, get_item(session, item_type, item_id))
        except RuleViolationError as error:
            reason = translate(f"validation.{error.code}", **error.parameters)
            return redirect_to(request, url, translate("items.not_restored", reason=reason), "error")
        return redirect_to(request, url, translate("items.restored"))

    return router
