# Adds PostgreSQL: docker compose -f compose.yaml -f compose.postgres.yaml up -d
services:
  server:
    depends_on:
      postgres:
        condition: service_healthy
    environment:
      DATABASE_URL: postgres://visitor_sign:${POSTGRES_PASSWORD}@postgres/visitor_sign

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: visitor_sign
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env, with letters and digits only}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, since the socket already answers while the database is being made.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=visitor_sign]
      interval: 5s
      retries: 12
    logging:
      driver: local

volumes:
  database:
