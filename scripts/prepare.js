// npm runs this when it packs and when it installs from a git URL, which both need the bundles,
// and after an ordinary install in the checkout, which does not.
import { realpathSync } from 'node:fs';

import { ROOT } from './run.js';

const command = process.env.npm_command;
const project = process.env.npm_config_local_prefix ?? ROOT;
const isOwnInstall = !['pack', 'publish'].includes(command) && realpathSync(project) === ROOT;

if (!isOwnInstall) await import('./build.js');
