"""Pro installs for tests that are not about purchases."""

from datetime import timedelta

import pytest

from tests.support.fakes import NOW
from watchfloor.billing.purchases import Plan, Store, VerifiedPurchase
from watchfloor.billing.service import link_install, save_purchase


@pytest.fixture
def grant_pro(database):
    def grant_pro(install_id, *, store_id=None, expires_at=NOW + timedelta(days=365)):
        """Return the subscription id. Installs with equal store_id share one subscription."""
        purchase = VerifiedPurchase(
            store=Store.APP_STORE,
            store_id=store_id or install_id,
            plan=Plan.YEARLY,
            purchased_at=NOW,
            expires_at=expires_at,
            reported_at=NOW,
        )
        with database.begin_write() as session:
            subscription_id = save_purchase(session, purchase).id
            link_install(session, install_id=install_id, subscription_id=subscription_id, now=NOW)
        return subscription_id

    return grant_pro


@pytest.fixture
def pro_client(client, install_id, grant_pro):
    grant_pro(install_id)
    return client
