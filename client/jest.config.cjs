module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  transform: {'\\.jsx$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@sentry|uuid))',
  ],
};
