const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');

/** The prebuilt `main` of each differs from the source that ships, and logs warnings. */
const SOURCE_PACKAGE_PATTERN = /^react-native-(draggable-flatlist|gesture-handler|step-indicator)/;

/** Resolves those packages to their `react-native` entry, as Metro does. */
module.exports = function resolveModule(request, options) {
  if (!SOURCE_PACKAGE_PATTERN.test(request)) {
    return resolveWithPreset(request, options);
  }
  return resolveWithPreset(request, {
    ...options,
    packageFilter: (manifest) => ({ ...manifest, main: manifest['react-native'] }),
  });
};
