"""Signs transactions and notifications with a generated chain that is shaped like Apple's."""

import base64
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from tests.support.fakes import NOW
from watchfloor.billing.app_store import AppStoreVerifier

APP_APPLE_ID = 1234567890
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
DER_NULL = b"\x05\x00"


def get_timestamp(**offset):
    return int((NOW + timedelta(**offset)).timestamp() * 1000)


def create_certificate(*, name, key, issuer_name, issuer_key, is_ca, marker_oid=None):
    key_usage = x509.KeyUsage(
        digital_signature=not is_ca,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_ca,
        crl_sign=is_ca,
        encipher_only=False,
        decipher_only=False,
    )
    issuer_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(NOW - timedelta(days=365))
        .not_valid_after(NOW + timedelta(days=365))
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(issuer_key_id, critical=False)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), DER_NULL)
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA256()).public_bytes(Encoding.DER)


class FakeAppStore:
    def __init__(self, *, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID):
        self.chain = []
        issuer_name, issuer_key = "Root", None
        for name, oid in [("Root", None), ("Intermediate", intermediate_oid), ("Leaf", leaf_oid)]:
            key = ec.generate_private_key(ec.SECP256R1())
            certificate = create_certificate(
                name=name,
                key=key,
                issuer_name=issuer_name,
                issuer_key=issuer_key or key,
                is_ca=name != "Leaf",
                marker_oid=oid,
            )
            self.chain.insert(0, certificate)
            issuer_name, issuer_key = name, key
        self.leaf_key = jwt.Key.load(key, "ES256")

    def create_verifier(self, *, app_apple_id=APP_APPLE_ID):
        return AppStoreVerifier(
            app_apple_id=app_apple_id,
            root_certificate=x509.load_der_x509_certificate(self.chain[-1]),
        )

    def sign_payload(self, payload):
        x5c = [base64.b64encode(certificate).decode() for certificate in self.chain]
        return jwt.encode(payload, self.leaf_key, algorithm="ES256", headers={"x5c": x5c})

    def sign_transaction(self, **overrides):
        transaction = {
            "originalTransactionId": "2000000001",
            "bundleId": "app.watchfloor",
            "productId": "app.watchfloor.pro.monthly",
            "type": "Auto-Renewable Subscription",
            "environment": "Production",
            "purchaseDate": get_timestamp(days=-1),
            "expiresDate": get_timestamp(days=29),
            "signedDate": get_timestamp(hours=-1),
        }
        return self.sign_payload(transaction | overrides)

    def sign_notification(self, notification_type, *, renewal=None, **transaction_overrides):
        signed_date = transaction_overrides.setdefault("signedDate", get_timestamp())
        renewal_info = {
            "environment": "Production",
            "autoRenewStatus": 1,
            "signedDate": signed_date,
        }
        data = {
            "appAppleId": APP_APPLE_ID,
            "bundleId": "app.watchfloor",
            "environment": "Production",
        }
        if notification_type != "TEST":
            data["signedTransactionInfo"] = self.sign_transaction(**transaction_overrides)
            data["signedRenewalInfo"] = self.sign_payload(renewal_info | (renewal or {}))
        return self.sign_payload(
            {"notificationType": notification_type, "signedDate": signed_date, "data": data}
        )
