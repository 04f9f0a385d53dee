# The reader is plain JavaScript, so it is built once, on the builder's own architecture.
FROM --platform=$BUILDPLATFORM node:20-bookworm-slim AS reader
WORKDIR /build
COPY package.json package-lock.json .npmrc ./
RUN npm ci --ignore-scripts
COPY tsconfig.json ./
COPY src src
COPY web web
RUN npm run build:reader


FROM python:3.11-slim-bookworm AS python-packages
RUN pip install --no-cache-dir poetry==2.5.4
WORKDIR /app
COPY server/pyproject.toml server/poetry.lock server/poetry.toml ./
RUN poetry install --only main --compile --no-interaction


FROM python:3.11-slim-bookworm
# pg_dump must be at least as new as the PostgreSQL server in compose.yaml.
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ffmpeg postgresql-client-15 redis-server \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --uid 1000 --user-group --create-home roampost \
    && install --directory --owner roampost --group roampost /data

WORKDIR /app
COPY --from=python-packages /app/.venv .venv
COPY server .
COPY --from=reader /build/server/reader/static/reader reader/static/reader
# The base image has no bytecode, and the photo decoder starts Python once per photo.
RUN python -m compileall -q -x '\.venv|site-packages|lib2to3' /usr/local/lib/python3.11 /app

ENV PATH=/app/.venv/bin:$PATH \
    DATA_DIR=/data \
    HOST=0.0.0.0 \
    PORT=8000 \
    BUNDLED_REDIS_PORT=6379

USER 1000:1000
VOLUME /data
EXPOSE 8000
HEALTHCHECK --interval=30s --timeout=10s --start-period=2m \
    CMD ["python", "-c", "import os, urllib.request; urllib.request.urlopen(f'http://127.0.0.1:{os.environ[\"PORT\"]}/health')"]
CMD ["./start.sh"]
