name: sorrel

services:
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: sorrel
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username sorrel
      interval: 5s

  server:
    build: ..
    restart: unless-stopped
    depends_on:
      database:
        condition: service_healthy
    env_file: .env
    environment:
      DATABASE_URL: postgres://sorrel:${POSTGRES_PASSWORD}@database:5432/sorrel
      TRUST_PROXY_HOPS: '1'
    # Unlike the default driver, this one rotates the log, which gains a line per request.
    logging:
      driver: local
    ports:
      # Only the HTTPS proxy on this host reaches the server.
      - 127.0.0.1:3000:3000

volumes:
  database:
