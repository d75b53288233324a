const resolveModule = require('react-native-reanimated/jest/resolver');

/** Prefers a package's "react-native" entry, as Metro does. */
function selectPackageEntry(manifest) {
  const entry = manifest['react-native'];
  return typeof entry === 'string' ? {...manifest, main: entry} : manifest;
}

module.exports = (request, options) =>
  resolveModule(request, {...options, packageFilter: selectPackageEntry});
