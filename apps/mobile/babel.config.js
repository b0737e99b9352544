module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run `import()`, by which every screen loads.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
