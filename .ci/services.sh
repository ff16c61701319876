# PostgreSQL from Debian and SeaweedFS from conda-forge, for the tests of races, several servers and faults.

TOOLS="${XDG_CACHE_HOME:-$HOME/.cache}/movematch"
SEAWEEDFS="$TOOLS/seaweedfs"

install_from_debian() {
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "$@"
}

install_browser() {
  command -v chromium-headless-shell >/dev/null || install_from_debian chromium-headless-shell
}

install_services() {
  compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null || install_from_debian postgresql
  [ -x "$SEAWEEDFS/bin/weed" ] || micromamba create -y -q -p "$SEAWEEDFS" -c conda-forge seaweedfs
}

# The packed program is also run on this. It stays off the PATH.
install_other_node() {
  export TEST_OTHER_NODE="$TOOLS/node24/bin/node"
  [ -x "$TEST_OTHER_NODE" ] || micromamba create -y -q -p "$TOOLS/node24" -c conda-forge 'nodejs=24'
}

# PostgreSQL refuses to run as root.
postgres_tool() {
  local tool
  tool=$(compgen -G "/usr/lib/postgresql/*/bin/$1" | sort -V | tail -n 1)
  if [ "$(id -u)" = 0 ]; then (cd / && runuser -u postgres -- "$tool" "${@:2}"); else "$tool" "${@:2}"; fi
}

stop_services() {
  { kill -KILL "${weed_pid:-}" && wait "$weed_pid"; } 2>/dev/null || true
  postgres_tool pg_ctl -D "$services/postgres" -m immediate stop >/dev/null || true
  rm -rf "$services"
}

# Exports TEST_POSTGRES_URL and TEST_S3_URL. Both servers stop when the shell exits.
start_services() {
  services=$(mktemp -d)
  chmod 777 "$services"
  trap stop_services EXIT
  # Below the range that the system hands out, as is the port 10,000 higher that SeaweedFS pairs with each.
  local port=$((15000 + RANDOM % 500 * 10))

  postgres_tool initdb -D "$services/postgres" -A trust -U postgres -E UTF8 --no-sync >/dev/null
  postgres_tool pg_ctl -D "$services/postgres" -l "$services/postgres.log" -w start \
    -o "-p $port -c listen_addresses=127.0.0.1 -c unix_socket_directories=$services -c max_connections=300 -c fsync=off" >/dev/null
  export TEST_POSTGRES_URL="postgres://postgres@127.0.0.1:$port/postgres"

  mkdir "$services/s3"
  echo '{"identities":[{"name":"test","credentials":[{"accessKey":"test","secretKey":"test-secret"}],"actions":["Admin"]}]}' >"$services/s3.json"
  "$SEAWEEDFS/bin/weed" server -dir="$services/s3" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
    -master.port=$((port + 1)) -volume.port=$((port + 2)) -filer.port=$((port + 3)) -master.volumeSizeLimitMB=64 \
    -s3 -s3.port=$((port + 4)) -s3.port.iceberg=0 -s3.config="$services/s3.json" \
    -filer.localSocket="$services/filer.sock" -s3.localSocket="$services/s3.sock" >"$services/s3.log" 2>&1 &
  weed_pid=$!
  local bucket="127.0.0.1:$((port + 4))/movematch"
  curl --silent --fail --output /dev/null --retry 60 --retry-delay 1 --retry-all-errors --noproxy '*' \
    --aws-sigv4 aws:amz:us-east-1:s3 --user test:test-secret -H 'x-amz-content-sha256: UNSIGNED-PAYLOAD' -X PUT "http://$bucket"
  export TEST_S3_URL="http://test:test-secret@$bucket"
}
