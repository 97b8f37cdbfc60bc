from uuid import UUID

from fastapi import APIRouter

from leklek.auth.dependencies import CurrentAccount
from leklek.children import service
from leklek.children.schemas import ActiveChildrenRequest, ChildInput, ChildResponse
from leklek.dependencies import Context, DatabaseSession
from leklek.parent_pin.dependencies import ParentAccount

router = APIRouter(tags=["children"])


@router.get("/children")
def list_children(account: CurrentAccount, session: DatabaseSession) -> list[ChildResponse]:
    children = service.list_children(session, account)
    active_ids = service.list_active_child_ids(session, account)
    return [ChildResponse.from_child(child, archived=child.id not in active_ids) for child in children]


@router.post("/children", status_code=201)
def create_child(body: ChildInput, account: CurrentAccount, session: DatabaseSession) -> ChildResponse:
    return ChildResponse.from_child(service.create_child(session, account, body), archived=False)


@router.put("/children/{child_id}")
def update_child(
    child_id: UUID, body: ChildInput, account: CurrentAccount, session: DatabaseSession
) -> ChildResponse:
    return ChildResponse.from_child(service.update_child(session, account, child_id, body), archived=False)


@router.delete("/children/{child_id}", status_code=204)
def delete_child(child_id: UUID, account: ParentAccount, session: DatabaseSession, context: Context) -> None:
    service.delete_child(session, context.media, account, child_id)


@router.put("/active-children")
def choose_active_children(
    body: ActiveChildrenRequest, account: ParentAccount, session: DatabaseSession
) -> list[ChildResponse]:
    service.choose_active_children(session, account, set(body.child_ids))
    return list_children(account, session)
