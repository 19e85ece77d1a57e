// `npx react-native-asset` links these into both native projects.
module.exports = { assets: ['./assets/fonts'] };
