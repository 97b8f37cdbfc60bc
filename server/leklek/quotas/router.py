from dataclasses import asdict

from fastapi import APIRouter

from leklek.auth.dependencies import CurrentAccount
from leklek.dependencies import DatabaseSession
from leklek.quotas.plan import build_plan
from leklek.quotas.schemas import PlanResponse, TierResponse
from leklek.quotas.tiers import LIMITS_BY_TIER

router = APIRouter(tags=["plan"])


@router.get("/plan")
def get_plan(account: CurrentAccount, session: DatabaseSession) -> PlanResponse:
    return build_plan(session, account)


@router.get("/tiers")
def list_tiers(_account: CurrentAccount) -> list[TierResponse]:
    return [TierResponse(tier=tier, **asdict(limits)) for tier, limits in LIMITS_BY_TIER.items()]
