const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

/**
 * Health Connect's "privacy policy" link starts MainActivity with an action and no URL, and React
 * Native passes only ACTION_VIEW intents with a URL to JavaScript. This plugin rewrites that intent
 * to a deep link to `url`. react-native-health-connect's plugin declares the intent filters.
 */
module.exports = function withHealthPrivacyLink(config, { url }) {
  const methods = `
  override fun onNewIntent(intent: android.content.Intent) {
    rewriteHealthPrivacyIntent(intent)
    super.onNewIntent(intent)
  }

  private fun rewriteHealthPrivacyIntent(intent: android.content.Intent) {
    // Android 13 and earlier send the first action; Android 14 and later send the second.
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${url}")
    }
  }
`;

  return withMainActivity(config, (modConfig) => {
    const withMethods = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: methods,
      tag: 'health-privacy-link-methods',
      anchor: /class MainActivity/,
      offset: 1,
      comment: '  //',
    });
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: withMethods.contents,
      newSrc: '    rewriteHealthPrivacyIntent(intent)',
      tag: 'health-privacy-link-launch',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
