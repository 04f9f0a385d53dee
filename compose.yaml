name: roampost

services:
  roampost:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      # Fixed here, because .env could otherwise move them away from the volume and port below.
      DATA_DIR: /data
      HOST: 0.0.0.0
      PORT: 8000
      DATABASE_URL: postgres://roampost@postgres/roampost
      # Outside the URL, the password may contain any character.
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
    ports:
      - ${PUBLISHED_PORT:-8000}:8000
    volumes:
      - data:/data
    depends_on:
      postgres:
        condition: service_healthy
    stop_grace_period: 30s
    logging:
      driver: local

  postgres:
    image: postgres:15-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: roampost
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=roampost]
      interval: 5s
      retries: 20
    logging:
      driver: local

volumes:
  data:
  database:
