from uuid import UUID

from fastapi import APIRouter

from leklek.auth.dependencies import CurrentAccount
from leklek.children import service
from leklek.children.schemas import ChildInput, ChildResponse
from leklek.dependencies import DatabaseSession

router = APIRouter(prefix="/children", tags=["children"])


@router.get("")
def list_children(account: CurrentAccount, session: DatabaseSession) -> list[ChildResponse]:
    return [ChildResponse.model_validate(child) for child in service.list_children(session, account)]


@router.post("", status_code=201)
def create_child(body: ChildInput, account: CurrentAccount, session: DatabaseSession) -> ChildResponse:
    return ChildResponse.model_validate(service.create_child(session, account, body))


@router.put("/{child_id}")
def update_child(
    child_id: UUID, body: ChildInput, account: CurrentAccount, session: DatabaseSession
) -> ChildResponse:
    return ChildResponse.model_validate(service.update_child(session, account, child_id, body))
