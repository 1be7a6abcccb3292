// Runs the server's virtual environment: `node scripts/python.mjs -m pytest`.
import { spawn, spawnSync } from 'node:child_process';
import path from 'node:path';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';

const serverDirectory = path.join(import.meta.dirname, '..', 'server');
const pythonPath = path.join(serverDirectory, '.venv', 'bin', 'python');

if (spawnSync(pythonPath, ['-c', 'import starlette']).status !== 0) {
  console.error(`The server's Python packages are missing. Run: ${INSTALL_COMMAND}`);
  process.exit(1);
}

const child = spawn(pythonPath, process.argv.slice(2), { cwd: serverDirectory, stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => child.kill('SIGTERM'));
}
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
