/** Servers in child processes, which can be killed and do not share a thread with their clients. */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { ServerCommand } from './serverProcess';

export interface ChildServer {
  url: string;
  /** Commands must not overlap. */
  sendCommand: (command: ServerCommand) => Promise<string>;
  /** Sends SIGKILL. */
  stop: () => Promise<void>;
}

/** `entryPoint` must send its URL over IPC once it is listening. */
export async function forkServer(entryPoint: URL, processArguments: string[]): Promise<ChildServer> {
  const child = fork(entryPoint, processArguments, {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, NODE_ENV: 'production' },
  });
  const exited = once(child, 'exit');

  async function receiveMessage(): Promise<string> {
    const failure = exited.then(() =>
      Promise.reject(new Error(`${entryPoint.pathname} exited with code ${child.exitCode}`)),
    );
    const [message] = await Promise.race([once(child, 'message'), failure]);
    return message;
  }

  return {
    url: await receiveMessage(),
    sendCommand(command) {
      child.send(command);
      return receiveMessage();
    },
    async stop() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

/** Starts the Runback server with its clock running from `startTime`. */
export function startChildServer(
  databaseUrl: string,
  mediaDirectory: string,
  startTime: string,
): Promise<ChildServer> {
  return forkServer(new URL('serverProcess.ts', import.meta.url), [databaseUrl, mediaDirectory, startTime]);
}
