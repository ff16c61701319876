// Our code and Flow source go through the app's Babel config. Other libraries go through esbuild, which is far faster.
const { createHash } = require('node:crypto');
const { existsSync, readFileSync, renameSync, writeFileSync, mkdirSync } = require('node:fs');
const { dirname, join } = require('node:path');
const babelJest = require('babel-jest');
const esbuild = require('esbuild');

const hash = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const SETTINGS = ['./scripts.js', '../../babel.config.js', '../../../package-lock.json'];
const toolchain = hash(...SETTINGS.map((file) => readFileSync(require.resolve(file))));

const needsBabel = (source, path) =>
  !/node_modules/.test(path) || /node_modules.@?react-native[\\/]/.test(path) || /@flow|jest\.mock\(/.test(source);

function withEsbuild(source, path, platform) {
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
}

// Jest keeps a cache for each project. Giving both one `id` would share it, but also their module resolver.
function sharedBetweenPlatforms(file, transform) {
  if (existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'));
  const result = transform();
  mkdirSync(dirname(file), { recursive: true });
  // Renamed into place, because another worker may be reading it.
  writeFileSync(`${file}.${process.pid}`, JSON.stringify(result));
  renameSync(`${file}.${process.pid}`, file);
  return result;
}

exports.createTransformer = ({ platform }) => {
  // As in a build, React Compiler rewrites our code and no library's.
  const [ours, libraries] = [false, true].map((isNodeModule) =>
    babelJest.createTransformer({
      caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true, isNodeModule },
    }),
  );
  // The platform changes the output only where it is inlined.
  const getCacheKey = (source, path) => hash(toolchain, path, source, source.includes('EXPO_OS') && platform);
  return {
    getCacheKey,
    process(source, path, options) {
      if (!needsBabel(source, path)) return withEsbuild(source, path, platform);
      const file = join(options.config.cacheDirectory, 'babel-output', getCacheKey(source, path));
      const babel = /node_modules/.test(path) ? libraries : ours;
      return sharedBetweenPlatforms(file, () => babel.process(source, path, options));
    },
  };
};
