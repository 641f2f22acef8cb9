FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp \
 && npm install --prefix /opt/visitor-sign --no-audit --no-fund /tmp/visitor-sign-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /opt/visitor-sign/node_modules /opt/visitor-sign/node_modules
RUN install -d -o node -g node -m 700 /data
# Plain HTTP, for a proxy on the container's network. Do not publish the port to other machines.
ENV PATH=/opt/visitor-sign/node_modules/.bin:$PATH \
    HOST=0.0.0.0 \
    PORT=4380 \
    VISITOR_SIGN_DATA=/data
USER node
VOLUME /data
EXPOSE 4380
HEALTHCHECK --interval=30s --timeout=5s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((r) => process.exit(r.ok ? 0 : 1))"]
ENTRYPOINT ["visitor-sign"]
CMD ["serve"]
