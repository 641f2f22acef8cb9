# Settings come from a file named .env beside this one. See docs/install.md.
name: visitor-sign

services:
  server:
    build: ..
    restart: unless-stopped
    env_file: .env
    environment:
      VISITOR_SIGN_PROXY_NETWORKS: &network ${VISITOR_SIGN_NETWORK:-172.30.80.0/24}
    volumes:
      - data:/data
    read_only: true
    tmpfs: [/tmp]
    cap_drop: [ALL]
    security_opt: [no-new-privileges:true]
    stop_grace_period: 30s
    logging: &logging
      driver: local

  caddy:
    image: caddy:2
    restart: unless-stopped
    depends_on:
      server:
        condition: service_healthy
    environment:
      VISITOR_SIGN_URL: ${VISITOR_SIGN_URL:?Set it in .env, such as https://visitors.example.com}
      VISITOR_SIGN_UPSTREAMS: server:4380
    ports: ["80:80", "443:443", "443:443/udp"]
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    logging: *logging

# A known range, so that the server can tell which addresses are its proxy's.
networks:
  default:
    ipam:
      config:
        - subnet: *network

volumes:
  data:
  certificates:
