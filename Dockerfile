FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN node scripts/bootstrap.mjs build

# The server's own packages, at the versions in the lockfile.
FROM node:22-bookworm-slim AS packages
WORKDIR /app
COPY package.json package-lock.json ./
COPY contract/package.json contract/
COPY frontend/package.json frontend/
RUN npm ci --omit=dev --workspaces=false --ignore-scripts --no-audit --no-fund

FROM node:22-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
WORKDIR /app
COPY package.json ./
COPY backend/migrations backend/migrations
COPY --from=packages /app/node_modules node_modules
COPY --from=build /source/dist/server dist/server
COPY --from=build /source/dist/web dist/web
RUN install -d -o node -g node -m 700 /data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/v1/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["node", "/app/dist/server/cli.js"]
CMD ["serve"]
