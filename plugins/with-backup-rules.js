const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

// An <include> excludes everything else: the secure store, working copies, drafts and versions.
const DATABASE = '<include domain="file" path="database/" />';
const LOCAL_FILES = '<include domain="file" path="local-files/" />';

// Android skips a cloud backup that exceeds 25 MB, so Local Files only moves between devices.
const RULE_FILES = {
  backup_rules: `<full-backup-content>${DATABASE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${DATABASE}</cloud-backup>
  <device-transfer>${DATABASE}${LOCAL_FILES}</device-transfer>
</data-extraction-rules>`,
};

async function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(directory, { recursive: true });
  for (const [name, rules] of Object.entries(RULE_FILES)) {
    const content = `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`;
    await fs.writeFile(path.join(directory, `${name}.xml`), content);
  }
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

module.exports = function withBackupRules(config) {
  const configWithFiles = withDangerousMod(config, ['android', writeRuleFiles]);
  return withAndroidManifest(configWithFiles, referenceRuleFiles);
};
