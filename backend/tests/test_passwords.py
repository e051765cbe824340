from genba.services.passwords import hash_password, verify_password


def test_a_hash_has_the_owasp_argon2id_parameters():
    assert hash_password("correct horse").startswith("$argon2id$v=19$m=19456,t=2,p=1$")


def test_only_the_hashed_password_matches():
    password_hash = hash_password("correct horse")

    assert [verify_password(password, password_hash) for password in ("correct horse", "wrong")] == [True, False]
