const HOST = '127.0.0.1';

/** Describes a static server for the single-page export in `directory`, on loopback only. */
function describeServer(directory: string, port: number) {
  return {
    command: `serve ${directory} --single --listen tcp://${HOST}:${port} --no-clipboard --no-port-switching --no-request-logging --no-compression`,
    url: `http://${HOST}:${port}`,
    // Otherwise serve asks the npm registry for its latest version.
    env: { NO_UPDATE_CHECK: '1' },
  };
}

// Both directories are written by `npm run export:preview`.
export const PRODUCTION_DIRECTORY = 'dist/web';
export const PRODUCTION_SERVER = describeServer(PRODUCTION_DIRECTORY, 8101);
export const DEV_ENTRY_SERVER = describeServer('dev/dist', 8102);
export const BENCHMARK_SERVER = describeServer(PRODUCTION_DIRECTORY, 8103);
