"""Checks the signature and the certificate chain of a JWS that the App Store signed."""

import base64
from datetime import datetime
from importlib.resources import files
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError
from pydantic import BaseModel, ValidationError

from watchfloor.billing.app_store_payloads import SignedPayload
from watchfloor.billing.purchases import InvalidReceiptError

Payload = TypeVar("Payload", bound=SignedPayload)

ALGORITHM = "ES256"
APPLE_ROOT_CERTIFICATE = x509.load_pem_x509_certificate(
    files("watchfloor.billing").joinpath("data/apple_root_ca_g3.pem").read_bytes()
)
# Apple's root also certifies developers' keys. Only the App Store's chain has these extensions.
LEAF_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class JwsHeader(BaseModel):
    x5c: tuple[str, str, str]
    """The leaf, intermediate and root certificates as base64 DER. The root is never trusted."""


def decode_jws(jws: str, payload_type: type[Payload], *, root: x509.Certificate) -> Payload:
    """Return the payload, or raise InvalidReceiptError unless root certifies its signer."""
    try:
        unverified_jws = jwt.decode_complete(jws, options={"verify_signature": False})
        header = JwsHeader.model_validate(unverified_jws["header"])
        payload = payload_type.model_validate(unverified_jws["payload"])
        public_key = _verify_chain(header, root=root, signed_at=payload.signed_date)
        jwt.decode(jws, jwt.Key.load(public_key, ALGORITHM), algorithms=[ALGORITHM])
    except ValidationError as error:
        # The text of a ValidationError quotes the input, which must stay out of logs.
        field_name = ".".join(map(str, error.errors()[0]["loc"]))
        raise InvalidReceiptError(f"JWS field {field_name} is missing or invalid") from None
    except (VerificationError, x509.ExtensionNotFound, x509.InvalidVersion, ValueError) as error:
        raise InvalidReceiptError("JWS certificate chain is not the App Store's") from error
    except jwt.PyJWTError as error:
        raise InvalidReceiptError("JWS is malformed or its signature is invalid") from error
    return payload


def _verify_chain(
    header: JwsHeader, *, root: x509.Certificate, signed_at: datetime
) -> EllipticCurvePublicKey:
    """Return the public key of the leaf certificate."""
    leaf, intermediate = (
        x509.load_der_x509_certificate(base64.b64decode(value)) for value in header.x5c[:2]
    )
    verifier = (
        PolicyBuilder()
        .store(Store([root]))
        .time(signed_at)
        # The default leaf policy is for TLS, and requires a host name.
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    verified_chain = verifier.verify(leaf, [intermediate]).chain
    verified_chain[0].extensions.get_extension_for_oid(LEAF_MARKER_OID)
    verified_chain[1].extensions.get_extension_for_oid(INTERMEDIATE_MARKER_OID)
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidReceiptError("JWS leaf certificate has no elliptic-curve key")
    return public_key
