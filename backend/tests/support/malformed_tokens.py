"""Strings that a JWT parser can fail on in unexpected ways."""

import base64


def _build_token(header, payload="{}"):
    return ".".join(base64.urlsafe_b64encode(part.encode()).decode().rstrip("=") for part in (header, payload, "sig"))


_DEEP_JSON = "[" * 2000 + "]" * 2000
MALFORMED_TOKENS = [
    "é.é.é",
    "..",
    _build_token("[]"),
    _build_token(_DEEP_JSON),
    _build_token('{"alg": "ES256"}', _DEEP_JSON),
    _build_token('{"alg": "none"}'),
    _build_token('{"alg": ["HS256"], "kid": {}, "crit": 1}'),
    _build_token('{"alg": {}, "kid": "\\ud800"}'),
    _build_token('{"alg": "ES256", "x5c": ["", "", ""]}', '{"signedDate": Infinity}'),
    _build_token('{"alg": "ES256", "x5c": [1, {}, "é"]}', '{"signedDate": 1}'),
]
