const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// Expo has no call for this. The folders are ROOT_FOLDER in src/services/files, and expo-sqlite's own.
const EXCLUDE_FOLDERS = `    let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    for name in ["pictures", "SQLite"] {
      var folder = documents.appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

/** A config plugin that keeps photos and History out of iCloud and computer backups, from each launch on. */
module.exports = (config) =>
  withAppDelegate(config, (project) => {
    project.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-icloud-backup',
      src: project.modResults.contents,
      newSrc: EXCLUDE_FOLDERS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return project;
  });
