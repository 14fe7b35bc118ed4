const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const STARTER_ASSET = path.join(__dirname, 'src/catalogue/starterAsset.ts');
const GENERATED_ASSET = path.join(__dirname, 'assets/generated/catalogue.json');

const config = getDefaultConfig(__dirname);

// The source names the starter set, so that a fresh clone builds. The full catalogue takes its place once generated.
config.resolver.resolveRequest = (context, moduleName, platform) => {
    const resolution = context.resolveRequest(context, moduleName, platform);
    return resolution.filePath === STARTER_ASSET && existsSync(GENERATED_ASSET)
        ? { type: 'sourceFile', filePath: GENERATED_ASSET }
        : resolution;
};

module.exports = config;
