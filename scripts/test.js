import { buildBundles } from './bundles.js';
import { findChromium, installChromium } from './chromium.js';
import { installDependencies } from './dependencies.js';
import { announce, run } from './run.js';

installDependencies();
installChromium();
buildBundles();

announce('Testing the rules and the server');
run('npx', ['vitest', 'run']);

announce("Testing the app's screens");
run('npm', ['test', '-w', 'mobile']);

announce('Testing the whole product in Chromium');
run('npx', ['playwright', 'test', '-c', 'e2e'], { env: { ...process.env, CHROMIUM_PATH: findChromium() } });
