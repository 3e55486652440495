import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

const LISTENING_PATTERN = /^Chaabi API listening on (\S+)$/;

export interface ServerProcess {
  /** Replaces the running server with one on a new clone of the template, and returns its address. */
  serveClone(): Promise<string>;
  stop(): Promise<void>;
}

/** Starts a command of server/dev/commands. `exit` rejects unless the command succeeds. */
function spawnCommand(commandName: string, args: string[] = []) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', `dev/commands/${commandName}.ts`, ...args],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: process.env.E2E_TEMPLATE_DATABASE_URL },
      stdio: ['pipe', 'pipe', 'inherit'],
    }
  );
  const exit = once(child, 'exit').then(([exitCode]) => {
    if (exitCode !== 0) throw new Error(`${commandName} exited with code ${exitCode}`);
  });
  return { input: child.stdin, output: createInterface(child.stdout), exit };
}

/** Runs a command on the seeded template database. */
export function runTemplateCommand(
  commandName: 'prepareDatabase' | 'dropDatabase',
  ...args: string[]
) {
  const { output, exit } = spawnCommand(commandName, args);
  output.on('line', console.log);
  return exit;
}

export function startServerProcess(): ServerProcess {
  const { input, output, exit } = spawnCommand('serveDatabaseClones');
  let onListening: ((url: string) => void) | undefined;
  output.on('line', (line) => {
    const url = LISTENING_PATTERN.exec(line)?.[1];
    if (url) onListening?.(url);
    else console.log(line);
  });

  return {
    serveClone: () =>
      new Promise((resolve, reject) => {
        onListening = resolve;
        exit.catch(reject);
        input.write(`${process.env.E2E_TEMPLATE_DATABASE_URL}\n`);
      }),
    stop() {
      input.end();
      return exit;
    },
  };
}
