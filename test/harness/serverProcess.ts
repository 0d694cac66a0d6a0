/** The entry point of a server in its own process. It answers its parent's commands over IPC. */
import { movableClock } from '@runback/dev/server/clock';
import { startLocalServer } from '@runback/dev/server/localServer';

export type ServerCommand =
  { name: 'getSignInCode'; email: string } | { name: 'runDueJobs'; time: string } | { name: 'stopSmtp' };

const [DATABASE_URL = '', MEDIA_DIR = '', startTime] = process.argv.slice(2);
const server = await startLocalServer({
  settings: { DATABASE_URL, MEDIA_DIR, LOG_LEVEL: 'silent' },
  clock: movableClock('running', startTime),
});

async function executeCommand(command: ServerCommand): Promise<string | void> {
  switch (command.name) {
    case 'getSignInCode':
      return server.mailbox.codeFor(command.email);
    case 'runDueJobs':
      server.clock.set(command.time);
      return server.jobs.runDue();
    case 'stopSmtp':
      return server.mailbox.close();
  }
}

process.on(
  'message',
  (command: ServerCommand) => void executeCommand(command).then((result) => process.send?.(result ?? '')),
);
process.on('disconnect', () => process.exit());
process.send?.(server.url);
