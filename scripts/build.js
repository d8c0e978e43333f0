import { buildBundles } from './bundles.js';
import { installDependencies } from './dependencies.js';

installDependencies();
buildBundles();
