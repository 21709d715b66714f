module.exports = {
  dependencies: {
    // It pins another ML Kit pod than text recognition does. On iOS,
    // vision-camera reads codes with the system's own scanner.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
