const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const ABSENT = path.join(__dirname, 'src', 'data', 'bundled');
const SNAPSHOT = path.join(__dirname, 'snapshot');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

// A browser has no bytecode, and would spend a third of a launch running modules that the first screen never uses.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entries, options, getDependencies) => {
  const defaults = await getTransformOptions(entries, options, getDependencies);
  return { ...defaults, transform: { ...defaults.transform, inlineRequires: options.platform === 'web' } };
};

// The same icons as plain SVG elements, which a browser draws without react-native-svg.
const forTheWeb = (name) => name.replace(/^lucide-react-native\//, 'lucide-react/');

// The files in src/data/bundled hold `null`. Where `consumer-safety snapshot` has written the real one, it is bundled instead.
config.resolver.resolveRequest = (context, name, platform) => {
  const resolved = context.resolveRequest(context, platform === 'web' ? forTheWeb(name) : name, platform);
  if (resolved.type !== 'sourceFile' || path.dirname(resolved.filePath) !== ABSENT) return resolved;
  const real = path.join(SNAPSHOT, path.basename(resolved.filePath));
  return existsSync(real) ? { type: 'sourceFile', filePath: real } : resolved;
};

module.exports = config;
