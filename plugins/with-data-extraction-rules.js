const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_RESOURCE_PATH = 'app/src/main/res/xml/data_extraction_rules.xml';

async function copyRulesFile(modConfig) {
  await cp(
    path.join(__dirname, 'data-extraction-rules.xml'),
    path.join(modConfig.modRequest.platformProjectRoot, RULES_RESOURCE_PATH)
  );
  return modConfig;
}

/** From Android 12, `allowBackup: false` no longer stops a device-to-device transfer; this does. */
module.exports = function withDataExtractionRules(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', copyRulesFile]), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
