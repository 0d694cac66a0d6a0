/** Runs once before the browser tests: builds the app, and fills the database that each test clones. */
import { createSampleTemplate } from './samples';
import { serveWebApp } from './webBuild';

export default async function setUpBrowserTests() {
  const [webApp, dropTemplate] = await Promise.all([serveWebApp(), createSampleTemplate()]);
  process.env.WEB_APP_URL = webApp.url;
  return async () => {
    await webApp.close();
    await dropTemplate();
  };
}
