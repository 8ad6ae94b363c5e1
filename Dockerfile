FROM node:24-bookworm-slim AS build
WORKDIR /app
COPY . .
# The only install script patches a phone library, which the image does not contain.
RUN npm ci --ignore-scripts --include-workspace-root --workspace @sorrel/api --workspace @sorrel/portal
RUN npm run build

FROM node:24-bookworm-slim AS dependencies
WORKDIR /app
COPY . .
RUN npm ci --ignore-scripts --omit=dev --workspace @sorrel/api && mkdir -p apps/api/node_modules

FROM node:24-bookworm-slim
ENV NODE_ENV=production PORT=3000
WORKDIR /app
COPY package.json ./
COPY apps/api/package.json apps/api/
COPY apps/api/migrations apps/api/migrations
COPY --from=dependencies /app/node_modules node_modules
COPY --from=dependencies /app/apps/api/node_modules apps/api/node_modules
COPY --from=build /app/apps/api/dist apps/api/dist
COPY --from=build /app/apps/portal/dist apps/portal/dist
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/v1/system/ready`).then((response) => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "apps/api/dist/main.js"]
