/** Loads .env, for the runners that do not read it themselves. */
import { existsSync } from 'node:fs';

if (existsSync('.env')) process.loadEnvFile();
