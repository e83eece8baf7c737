"""Accepts the unsigned receipts of the app's fake store, dev/fakes/store/."""

from pydantic import AwareDatetime, ValidationError

from watchfloor.api.schemas import ApiSchema
from watchfloor.billing.app_store import AppStoreVerifier
from watchfloor.billing.purchases import Renewal, Store, VerifiedPurchase, get_plan


class FakeReceipt(ApiSchema):
    subscription_id: str
    product_id: str
    purchased_at: AwareDatetime
    expires_at: AwareDatetime
    updated_at: AwareDatetime
    will_renew: bool


class DevPurchaseVerifier(AppStoreVerifier):
    def verify_transaction(self, jws: str) -> VerifiedPurchase:
        try:
            receipt = FakeReceipt.model_validate_json(jws)
        except ValidationError:
            return super().verify_transaction(jws)
        return VerifiedPurchase(
            store=Store.APP_STORE,
            store_id=f"Fake:{receipt.subscription_id}",
            plan=get_plan(receipt.product_id),
            purchased_at=receipt.purchased_at,
            expires_at=receipt.expires_at,
            reported_at=receipt.updated_at,
            renewal=Renewal(
                will_renew=receipt.will_renew, grace_expires_at=None, reported_at=receipt.updated_at
            ),
        )
