import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

const LISTENING_PATTERN = /^Chaabi API listening on (\S+)$/;

function getCommandOptions() {
  return {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: process.env.E2E_TEMPLATE_DATABASE_URL },
  };
}

function getCommandArguments(commandName: string) {
  return ['--import', 'tsx', `dev/commands/${commandName}.ts`];
}

/** Runs a command of server/dev/commands on the seeded template database. */
export function runTemplateCommand(commandName: 'prepareDatabase' | 'dropDatabase') {
  execFileSync(process.execPath, getCommandArguments(commandName), {
    ...getCommandOptions(),
    stdio: 'inherit',
  });
}

/** Starts the real server on its own clone of the template database. */
export async function startApiServer() {
  const child = spawn(process.execPath, getCommandArguments('serveDatabaseClone'), {
    ...getCommandOptions(),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    void exit.then(([exitCode]) =>
      reject(new Error(`The API server exited with code ${exitCode}`))
    );
    createInterface(child.stdout).on('line', (line) => {
      const match = LISTENING_PATTERN.exec(line);
      if (match) resolve(match[1]);
      else console.log(line);
    });
  });

  return {
    url,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
