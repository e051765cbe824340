"""Keys generated for the tests, in the roles of Apple's and Google's."""

import base64
from datetime import timedelta
from functools import cache

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from genba.clock import get_current_time

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


@cache
def get_rsa_key(name):
    return rsa.generate_private_key(65537, 2048)


def generate_ec_key():
    return ec.generate_private_key(ec.SECP256R1())


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def build_key_set(key_id):
    public_key = jwt.algorithms.RSAAlgorithm.to_jwk(get_rsa_key(key_id).public_key(), as_dict=True)
    return {"keys": [public_key | {"kid": key_id, "alg": "RS256", "use": "sig"}]}


def sign_rs256(claims, key_id, signing_key_name=None):
    return jwt.encode(claims, get_rsa_key(signing_key_name or key_id), "RS256", headers={"kid": key_id})


def _issue_certificate(name, key, issuer_name, issuer_key, *, is_ca, oid=None):
    now = get_current_time()
    key_usage = x509.KeyUsage(not is_ca, False, False, False, False, is_ca, is_ca, False, False)
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=365))
        .not_valid_after(now + timedelta(days=365))
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()), critical=False)
    )
    if oid:
        builder = builder.add_extension(x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00"), False)
    return builder.sign(issuer_key, hashes.SHA256())


class CertificateChain:
    """A leaf, an intermediate and a root with the extensions of the App Store's chain."""

    def __init__(self, root_key=None, root=None, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID):
        self.root_key = root_key or generate_ec_key()
        self.root = root or _issue_certificate("Root", self.root_key, "Root", self.root_key, is_ca=True)
        intermediate_key, self.leaf_key = generate_ec_key(), generate_ec_key()
        intermediate = _issue_certificate(
            "Intermediate", intermediate_key, "Root", self.root_key, is_ca=True, oid=intermediate_oid
        )
        leaf = _issue_certificate("Leaf", self.leaf_key, "Intermediate", intermediate_key, is_ca=False, oid=leaf_oid)
        self.root_sha256 = self.root.fingerprint(hashes.SHA256()).hex()
        self.x5c = [
            base64.b64encode(certificate.public_bytes(serialization.Encoding.DER)).decode()
            for certificate in (leaf, intermediate, self.root)
        ]

    def sign(self, claims):
        return jwt.encode(claims, self.leaf_key, "ES256", headers={"x5c": self.x5c})
