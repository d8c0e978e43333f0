import { exportPhones } from './bundles.js';
import { installDependencies } from './dependencies.js';
import { findPostgres } from './postgres.js';
import { canInstallDebianPackages, installDebianPackage, run } from './run.js';

installDependencies();
if (!findPostgres() && canInstallDebianPackages()) installDebianPackage('postgresql');

for (const script of ['lint', 'typecheck', 'test', 'test:postgres']) run('npm', ['run', script]);

exportPhones();
