const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const STATEMENT = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    }`;

/**
 * Android can capture the app switcher's thumbnail before JavaScript has rendered the app lock's
 * cover. This plugin turns the thumbnail off on Android 13 and later. Screenshots still work.
 */
module.exports = function withRecentsScreenshotDisabled(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: STATEMENT,
      tag: 'recents-screenshot-disabled',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
