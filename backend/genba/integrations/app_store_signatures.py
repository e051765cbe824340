"""Verifies the JWS in which the App Store signs transactions, renewal information and notifications."""

import base64
from datetime import datetime, timedelta
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.x509 import verification

from genba.clock import EPOCH
from genba.errors import InvalidReceiptError

APPLE_ROOT_CA_G3_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
DEVELOPER_RELATIONS_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

# What decoding and verifying attacker-controlled input can raise.
_VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    verification.VerificationError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    KeyError,
    OverflowError,
    TypeError,
    ValueError,
)


def parse_apple_time(milliseconds: float) -> datetime:
    return EPOCH + timedelta(milliseconds=int(milliseconds))


def verify_certificate_chain(
    encoded_chain: list[str], root_sha256: str, signed_at: datetime
) -> ec.EllipticCurvePublicKey:
    """Return the leaf's key if the chain is leaf, intermediate and pinned root, all valid at `signed_at`."""
    leaf, intermediate, root = (x509.load_der_x509_certificate(base64.b64decode(item)) for item in encoded_chain)
    # The chain's own root is trusted only because it is byte for byte the pinned certificate.
    if root.fingerprint(hashes.SHA256()).hex() != root_sha256:
        raise ValueError("The root certificate is not the pinned one.")

    verifier = (
        verification.PolicyBuilder()
        .store(verification.Store([root]))
        .time(signed_at)
        .extension_policies(
            ca_policy=verification.ExtensionPolicy.webpki_defaults_ca(),
            # Apple's leaf is not a TLS certificate; its OID is checked below instead.
            ee_policy=verification.ExtensionPolicy.permit_all(),
        )
        .build_client_verifier()
    )
    if verifier.verify(leaf, [intermediate]).chain != [leaf, intermediate, root]:
        raise ValueError("The leaf certificate is not issued by the intermediate.")
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
    intermediate.extensions.get_extension_for_oid(DEVELOPER_RELATIONS_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, ec.EllipticCurvePublicKey):
        raise TypeError("The leaf certificate has no elliptic-curve key.")
    return public_key


def decode_signed_data(signed_data: str, root_sha256: str) -> dict[str, Any]:
    try:
        unverified = jwt.decode_complete(signed_data, options={"verify_signature": False})
        signed_at = parse_apple_time(unverified["payload"]["signedDate"])
        public_key = verify_certificate_chain(unverified["header"]["x5c"], root_sha256, signed_at)
        return jwt.decode(signed_data, public_key, ["ES256"])
    except _VERIFICATION_ERRORS as error:
        raise InvalidReceiptError("The data is not signed by the App Store.", field="receipt") from error
