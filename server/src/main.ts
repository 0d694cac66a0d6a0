/** The production entry. */
import closeWithGrace from 'close-with-grace';
import { createPushSender } from './activity/gorushSender';
import { createSmtpMailer } from './auth/smtpMailer';
import { createCatalogueServices } from './catalogue/catalogueServices';
import { runCommand } from './commands/runCommand';
import { createServer } from './createServer';
import { createStoreServices } from './pro/storeServices';
import { readSettings, serverSettings } from './settings';

await runCommand(async () => {
  const settings = readSettings(serverSettings, process.env);
  const server = await createServer(settings, {
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(settings),
    pushSender: createPushSender(process.env),
    ...createCatalogueServices(process.env),
    ...createStoreServices(process.env),
  });
  closeWithGrace({ delay: 20_000, logger: server.app.log }, async ({ err, signal }) => {
    server.app.log[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
    await server.close();
  });
  await server.jobs.start();
  await server.app.listen({ host: settings.HOST, port: settings.PORT });
});
