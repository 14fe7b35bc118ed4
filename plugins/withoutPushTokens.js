const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

// expo-notifications brings Firebase Messaging, which would otherwise ask Google for a push token at start-up.
const SWITCHES = ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'];

module.exports = (config) =>
    withAndroidManifest(config, (manifestConfig) => {
        const application = getMainApplicationOrThrow(manifestConfig.modResults);
        for (const name of SWITCHES) addMetaDataItemToMainApplication(application, name, 'false');
        return manifestConfig;
    });
