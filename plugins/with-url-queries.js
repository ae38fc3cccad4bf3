const { withAndroidManifest } = require('expo/config-plugins');

function createViewIntent(scheme) {
  return {
    action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
    data: [{ $: { 'android:scheme': scheme } }],
  };
}

/** Declares `schemes` in the manifest's `<queries>`. From Android 11, `canOpenURL` is false for any other scheme. */
module.exports = function withUrlQueries(config, { schemes }) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const [queries] = (manifest.queries ??= [{}]);
    const otherIntents = (queries.intent ?? []).filter(({ data }) => !schemes.includes(data?.[0].$['android:scheme']));
    queries.intent = [...otherIntents, ...schemes.map(createViewIntent)];
    return modConfig;
  });
};
