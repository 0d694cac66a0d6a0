/** The server as an operator runs it: built with `npm run build`, and configured only by its environment. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { freePort } from '@runback/dev/server/localServer';
import { type Mailbox, openMailbox } from '@runback/dev/server/mailbox';
import manifest from '../../package.json' with { type: 'json' };

export interface ProductionServer {
  url: string;
  pid: number;
  mailbox: Mailbox;
  /** Sends SIGTERM, and resolves with the exit code. */
  stop: () => Promise<number | null>;
}

let buildResult: Promise<unknown> | undefined;

export async function runNpmScript(
  scriptArguments: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)('npm', ['run', ...scriptArguments], {
    env: { ...process.env, ...environment },
  });
  return stdout;
}

export async function startProductionServer(
  databaseUrl: string,
  mediaDirectory: string,
): Promise<ProductionServer> {
  await (buildResult ??= runNpmScript(['build']));
  const mailbox = await openMailbox();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const settings = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'hello@runback.test',
    PUBLIC_URL: url,
    MEDIA_DIR: mediaDirectory,
    HOST: '127.0.0.1',
    PORT: String(port),
  };

  // Runs the command of `npm start` without npm in between, so that signals and the PID are the server's own.
  const [, ...nodeArguments] = manifest.scripts.start.split(' ');
  const child = spawn(process.execPath, nodeArguments, {
    env: settings as NodeJS.ProcessEnv,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  await new Promise<void>((resolve, reject) => {
    const lines = createInterface(child.stdout).on('line', (line) => {
      if (!line.includes('Server listening')) return;
      lines.close();
      child.stdout.resume();
      resolve();
    });
    void exited.then(() => reject(new Error(`The production server exited with code ${child.exitCode}`)));
  });

  return {
    url,
    pid: Number(child.pid),
    mailbox,
    async stop() {
      child.kill();
      await exited;
      await mailbox.close();
      return child.exitCode;
    },
  };
}
