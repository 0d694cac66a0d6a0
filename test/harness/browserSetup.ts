/** Runs once before the browser tests: builds the app and the console, and fills the template database. */
import { buildConsole } from '@runback/dev/server/buildConsole';
import { createSampleTemplate } from './samples';
import { serveWebApp } from './webBuild';

export default async function setUpBrowserTests() {
  const [webApp, dropTemplate] = await Promise.all([serveWebApp(), createSampleTemplate(), buildConsole()]);
  process.env.WEB_APP_URL = webApp.url;
  return async () => {
    await webApp.close();
    await dropTemplate();
  };
}
