import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import { concurrently } from "concurrently";
import { API_PORT, BUNDLER_PORT } from "../constants";
import { EXPO_ENVIRONMENT } from "./expoEnvironment";

const POETRY_RUN = "poetry -C server run";

function checkServerPackages(): void {
  if (spawnSync(`${POETRY_RUN} python -c "import django"`, { shell: true }).status === 0) return;
  console.error("The server's packages are missing. Install Poetry 2, then run: poetry -C server install");
  process.exit(1);
}

function prepareDatabase(): void {
  const { status } = spawnSync(`${POETRY_RUN} python manage.py prepare_database`, { shell: true, stdio: "inherit" });
  if (status !== 0) process.exit(1);
}

function printInstructions(): void {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === "IPv4" && !address.internal)?.address;
  console.log(`
  Browser preview:    http://localhost:${BUNDLER_PORT}
  Development build:  http://${lanAddress ?? "localhost"}:${BUNDLER_PORT}

  Sign in with a test login or any other address. No mail is sent: the code appears in this terminal.
  Press Ctrl-C to stop.
`);
}

function startProcesses(): void {
  const commands = [
    { name: "app", command: `expo start --dev-client --port ${BUNDLER_PORT}`, cwd: "dev", env: EXPO_ENVIRONMENT },
    {
      name: "server",
      command: `${POETRY_RUN} uvicorn dev.asgi:application --host 0.0.0.0 --port ${API_PORT} --reload --lifespan off --log-level warning`,
    },
  ];
  if (process.env.REDIS_URL) commands.push({ name: "worker", command: `${POETRY_RUN} celery -A config worker --beat` });

  concurrently(commands, { killOthersOn: ["failure", "success"], prefixColors: "auto" }).result.catch(() => {
    process.exitCode = 1;
  });
}

if (existsSync(".env")) process.loadEnvFile();
process.env.DJANGO_SETTINGS_MODULE = "dev.settings";

checkServerPackages();
prepareDatabase();
printInstructions();
startProcesses();
