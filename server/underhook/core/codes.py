import secrets

# Omits the look-alike groups 0/O/Q, 1/I/L, 2/Z, 5/S and 8/B.
SHAREABLE_CODE_ALPHABET = "ACDEFGHJKMNPRTUVWXY34679"
SHAREABLE_CODE_LENGTH = 8


def generate_shareable_code() -> str:
    """Return a random code that people can read aloud and retype."""
    return "".join(secrets.choice(SHAREABLE_CODE_ALPHABET) for _ in range(SHAREABLE_CODE_LENGTH))
