from fastapi import APIRouter

from leklek.accounts.dependencies import DetachedAccount
from leklek.accounts.models import Account
from leklek.billing.schemas import Purchase
from leklek.billing.service import sync_purchase
from leklek.core.rate_limits import enforce_rate_limit
from leklek.dependencies import Context, limit_route_concurrency
from leklek.quotas.plan import build_plan
from leklek.quotas.schemas import PlanResponse

# Far above a household's app starts. It protects the stores' API quotas and bounds token guessing.
PURCHASE_LIMIT_PER_ACCOUNT = "60/hour"

router = APIRouter(prefix="/billing", tags=["billing"])


@router.post("/purchases", dependencies=[limit_route_concurrency()])
def submit_purchase(body: Purchase, account: DetachedAccount, context: Context) -> PlanResponse:
    """Verify a purchase with its store and return the resulting plan."""
    enforce_rate_limit(context.services.rate_limiter, PURCHASE_LIMIT_PER_ACCOUNT, "purchase", str(account.id))
    sync_purchase(context, account.id, body)
    with context.create_session() as session:
        return build_plan(session, session.get_one(Account, account.id))
