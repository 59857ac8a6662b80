const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = /^ *return super\.application\(application, didFinishLaunchingWithOptions: launchOptions\)$/m;

const EXCLUSION = `    var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(resourceValues)

`;

/** Keeps Documents, which holds the database and the downloads, out of iCloud backups. iOS has no manifest key for it. */
module.exports = function withoutIosBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!ANCHOR.test(contents)) throw new Error(`AppDelegate.swift has no line that matches ${ANCHOR}`);
    if (!contents.includes(EXCLUSION)) modConfig.modResults.contents = contents.replace(ANCHOR, `${EXCLUSION}$&`);
    return modConfig;
  });
};
