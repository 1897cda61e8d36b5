const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

// An upper limit, not a reservation: the database grows only as data is stored.
const DATABASE_SIZE_MB = 2000;

/** Raises the 6 MB limit of AsyncStorage's database on Android, past which every write fails. */
module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(DATABASE_SIZE_MB) },
    ];
    return config;
  });
};
