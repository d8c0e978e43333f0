const path = require('node:path');
const { readdirSync } = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(path.dirname(require.resolve('./package.json')));

// The domain keeps its import order: its messages must be installed before any schema is built.
const domain = path.join(config.projectRoot, '../domain/src');
const blockList = Object.fromEntries(
  readdirSync(domain, { recursive: true }).map((file) => [path.join(domain, file), true]),
);

// Any other module runs when it is first used, so start-up pays only for what Home needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

// pdf.js starts its worker from a file of its own, so that file is served as it is.
config.resolver.assetExts.push('worker.min.mjs');

module.exports = config;
