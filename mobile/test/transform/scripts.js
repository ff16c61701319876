// Our code and Flow source go through the app's Babel config. Other libraries go through esbuild, which is far faster.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const babelJest = require('babel-jest');
const esbuild = require('esbuild');

const hash = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const SETTINGS = ['./scripts.js', '../../babel.config.js', '../../../package-lock.json'];
const toolchain = hash(...SETTINGS.map((file) => readFileSync(require.resolve(file))));

const needsBabel = (source, path) =>
  !/node_modules/.test(path) || /node_modules.@?react-native[\\/]/.test(path) || /@flow|jest\.mock\(/.test(source);

exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } });
  return {
    // The platform changes the output only where it is inlined.
    getCacheKey: (source, path) => hash(toolchain, path, source, source.includes('EXPO_OS') && platform),
    process(source, path, options) {
      if (needsBabel(source, path)) return babel.process(source, path, options);
      const { code } = esbuild.transformSync(source, {
        sourcefile: path,
        loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
        supported: { 'dynamic-import': false },
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      });
      return { code };
    },
  };
};
