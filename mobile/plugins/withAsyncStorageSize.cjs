const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's cap on the AsyncStorage database, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY);
    const sizeProperty = { type: 'property', key: PROPERTY_KEY, value: String(megabytes) };
    return { ...gradleConfig, modResults: [...otherProperties, sizeProperty] };
  });
};
