# Put the settings in a file named .env beside this one: see docs/04-operating.md.
services:
  app:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 40s
    depends_on:
      database:
        condition: service_healthy
    environment:
      DATABASE_URL: postgres://student_social@database/student_social
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}
      SMTP_URL: ${SMTP_URL:?Set SMTP_URL}
      MAIL_FROM: ${MAIL_FROM:?Set MAIL_FROM}
      MODERATOR_EMAILS: ${MODERATOR_EMAILS:-}
      OPERATOR_CONTACT: ${OPERATOR_CONTACT:-}
      SENTRY_DSN: ${SENTRY_DSN:-}
      # The app publishes no port, so only this private network reaches it.
      TRUST_PROXY: uniquelocal
    volumes:
      - data:/data

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: student_social
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username student_social
      interval: 5s
      retries: 20
    volumes:
      - database:/var/lib/postgresql/data

  # Gets and renews the HTTPS certificate.
  proxy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN:?Set DOMAIN} --to app:3000
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - certificates:/data

volumes:
  data:
  database:
  certificates:
