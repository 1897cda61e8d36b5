import withAsyncStorageSize from './withAsyncStorageSize';

it('replaces the database size in gradle.properties and keeps other properties', async () => {
  const config = withAsyncStorageSize({ name: 'Kazunote', slug: 'kazunote' });

  const { modResults } = await config.mods.android.gradleProperties({
    ...config,
    modRequest: {},
    modResults: [
      { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '6' },
      { type: 'property', key: 'hermesEnabled', value: 'true' },
    ],
  });

  expect(modResults.map(({ key, value }) => `${key}=${value}`)).toEqual([
    'hermesEnabled=true',
    'AsyncStorage_db_size_in_MB=2000',
  ]);
});
