"""Caps that protect a small machine. Each is far above real use."""

MAX_BODY_BYTES = 256 * 1024
MAX_CHUNK_BYTES = 8 * 1024 * 1024

DATABASE_POOL_SIZE = 8
# Below the pool size, which also serves socket authentication.
MAX_CONCURRENT_REQUESTS = 6

MAX_FOLLOWERS_PER_TRIP = 2_000
MAX_SOCKETS = 2_000
MAX_SOCKETS_PER_ADDRESS = 500

# Requests per client address in each window.
RATE_LIMIT_WINDOW_SECONDS = 10 * 60
RATE_LIMITS = {
    "failed_code": 60,
    "follow": 500,
    "comment": 1_000,
    "view": 10_000,
    "email": 30,
}
