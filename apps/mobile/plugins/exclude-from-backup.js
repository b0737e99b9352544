const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()';
const EXCLUDE = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }

`;

/** Keeps drafts and attachments out of iCloud. expo-file-system has no call for it. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ANCHOR)) throw new Error('AppDelegate has changed: update plugins/exclude-from-backup.js.');
    if (!contents.includes(EXCLUDE)) mod.modResults.contents = contents.replace(ANCHOR, EXCLUDE + ANCHOR);
    return mod;
  });
