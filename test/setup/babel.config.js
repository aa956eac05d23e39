module.exports = {
  extends: "../../babel.config.js",
  overrides: [
    {
      // Reanimated's mock imports the whole library, of which it uses a few files and no worklet.
      test: /node_modules[\\/]react-native-reanimated[\\/]/,
      presets: [
        [
          "babel-preset-expo",
          { worklets: false, reanimated: false, lazyImports: () => true },
        ],
      ],
    },
  ],
};
