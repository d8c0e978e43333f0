const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, `allowBackup` no longer covers a transfer to a new phone.
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

// Unsent receipts wait in Documents, which iOS backs up unless told not to.
const SKIP_DOCUMENTS = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }
`;
const START_OF_LAUNCH = /didFinishLaunchingWithOptions launchOptions[^{]*\{\n/;

const withAndroidRules = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, 'no_backup.xml'), EXTRACTION_RULES);
      return mod;
    },
  ]);

const withAndroidFlags = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:dataExtractionRules': '@xml/no_backup',
      // Expo's debug manifest turns it on again, for Metro and the demo.
      'android:usesCleartextTraffic': 'false',
    });
    return mod;
  });

const withoutIosBackup = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!START_OF_LAUNCH.test(contents))
      throw new Error('AppDelegate has no launch method to turn backups off in.');
    if (!contents.includes(SKIP_DOCUMENTS))
      mod.modResults.contents = contents.replace(START_OF_LAUNCH, `$&${SKIP_DOCUMENTS}`);
    return mod;
  });

/** Keeps the app's data out of backups, and off plain HTTP, where Expo's own settings don't reach. */
module.exports = (config) => withoutIosBackup(withAndroidFlags(withAndroidRules(config)));
