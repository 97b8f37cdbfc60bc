"""The product ids, which are the same in both stores."""

from leklek.core.errors import ApiError, ErrorCode
from leklek.quotas.tiers import Tier

PRODUCT_ID_BY_TIER = {
    Tier.BASIC: "hk.leklek.basic.monthly",
    Tier.PRO: "hk.leklek.pro.monthly",
    Tier.ULTRA: "hk.leklek.ultra.monthly",
}
TIER_BY_PRODUCT_ID = {product_id: tier for tier, product_id in PRODUCT_ID_BY_TIER.items()}


def get_product_tier(product_id: str) -> Tier:
    if product_id not in TIER_BY_PRODUCT_ID:
        raise ApiError(ErrorCode.PURCHASE_INVALID, f"product {product_id!r} is not a tier")
    return TIER_BY_PRODUCT_ID[product_id]
