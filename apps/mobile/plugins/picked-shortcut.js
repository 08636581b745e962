/* eslint-disable @typescript-eslint/no-require-imports -- Expo loads this file as CommonJS. */
const { withAppDelegate } = require('expo/config-plugins');

const BEFORE = '  // Linking API';
const METHOD = `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    UserDefaults.standard.set(shortcutItem.type, forKey: "pickedShortcut")
    super.application(application, performActionFor: shortcutItem, completionHandler: completionHandler)
  }

`;

/**
 * With scenes, iOS announces the shortcut that starts the app before JavaScript listens, and not in the launch
 * options, where expo-quick-actions 6 looks for it. So it is noted where device/shortcuts.ts finds it.
 */
module.exports = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (!contents.includes(BEFORE))
      throw new Error('AppDelegate.swift has changed: see plugins/picked-shortcut.js');
    if (!contents.includes(METHOD)) project.modResults.contents = contents.replace(BEFORE, METHOD + BEFORE);
    return project;
  });
