#!/usr/bin/env bash
# Runs the server with production settings.
#
#   start.sh          check the settings, migrate, then run web, worker and scheduler
#   start.sh web      only the web process
#   start.sh worker   only a worker; with RUN_SCHEDULER=true it also sends the periodic tasks
set -euo pipefail

cd "$(dirname "$0")"
export PATH="$PWD/.venv/bin:$PATH"
export DJANGO_SETTINGS_MODULE=config.settings
export PYTHONUNBUFFERED=1
# Make glibc return upload and download buffers to the system when they are freed.
export MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=262144

run_web() {
  # MAX_SOCKETS exceeds the 1,024 open files that systemd and Docker allow by default.
  ulimit -S -n 8192 || true
  # An access log would record the share tokens in URLs. Django reads the proxy headers itself.
  exec python -m uvicorn config.asgi:application \
    --host "${HOST:-127.0.0.1}" --port "${PORT:-8000}" \
    --no-access-log --log-level warning --no-proxy-headers --no-server-header \
    --ws-max-size 16384 --ws-per-message-deflate false --timeout-graceful-shutdown 5
}

run_worker() {
  # Django's checks would import every view, which costs the worker 15 MB.
  export CELERY_SKIP_CHECKS=true
  exec python -m celery --app config.celery --quiet worker --loglevel WARNING \
    --without-gossip --without-mingle --without-heartbeat "$@"
}

run_all() {
  # The image sets BUNDLED_REDIS_PORT. Anywhere else, Redis is a server that already runs.
  export BUNDLED_REDIS_PORT="${BUNDLED_REDIS_PORT:-}" RUN_BUNDLED_REDIS=false
  if [[ -n "$BUNDLED_REDIS_PORT" && -z "${REDIS_URL:-}" ]]; then
    export REDIS_URL="redis://127.0.0.1:$BUNDLED_REDIS_PORT" RUN_BUNDLED_REDIS=true
  fi

  python manage.py check --deploy
  python manage.py migrate --no-input --verbosity 0
  python manage.py create_owner_invite --if-no-owner

  # Supervisor reopens /dev/stdout, which works for a pipe but not for systemd's log socket.
  # It also deletes its pidfile on exit, so that must be a file of its own.
  exec supervisord --configuration supervisord.conf --pidfile "$(mktemp)" \
    > >(trap '' INT TERM && exec cat) 2>&1
}

case "${1:-all}" in
  all) run_all ;;
  web) run_web ;;
  worker) run_worker "${@:2}" ;;
  *)
    echo "Usage: start.sh [web | worker]" >&2
    exit 2
    ;;
esac
