module.exports = {
  name: 'Kaampaas',
  slug: 'kaampaas-dev',
  platforms: ['web'],
  // A full path, so that Expo finds it from whichever folder it is started in.
  web: { favicon: require.resolve('../assets/icon.png') },
};
