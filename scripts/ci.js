import { exportApp } from './bundles.js';
import { installDependencies } from './dependencies.js';
import { findPostgres } from './postgres.js';
import { announce, canInstallDebianPackages, installDebianPackage, run } from './run.js';

installDependencies();
if (!findPostgres() && canInstallDebianPackages()) installDebianPackage('postgresql');

for (const script of ['lint', 'typecheck', 'test', 'test:postgres']) run('npm', ['run', script]);

announce('Exporting the iOS and Android bundles');
// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
exportApp('--platform', 'ios', '--platform', 'android', '--output-dir', '../dist/phones', ...bytecode);
