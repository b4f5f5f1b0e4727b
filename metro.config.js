const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Babel's handling of imports, React Native's own default, gives 200 KB less bytecode than Expo's.
config.transformer.getTransformOptions = () =>
  Promise.resolve({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  })

module.exports = config
