// Compiles the style sheet as Metro does for a phone, so that screens run NativeWind's native code with real styles.
const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { dirname } = require('node:path');

function compile(path, platform) {
  const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', path], {
    cwd: dirname(path),
    env: { ...process.env, NATIVEWIND_OS: platform, BROWSERSLIST: 'last 1 version' },
    stdio: 'pipe',
  });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  // NativeWind leaves the core components unstyled in tests unless they are loaded by hand.
  return `require('react-native-css-interop/dist/runtime/components');
    require('react-native-css-interop/dist/runtime/native/styles').injectData(${JSON.stringify(styles)});`;
}

exports.createTransformer = ({ platform }) => {
  let code;
  const compiled = (path) => (path.includes('node_modules') ? '' : (code ??= compile(path, platform)));
  return {
    // The result depends on every class name in the app, so it is its own key.
    getCacheKey: (_, path) => createHash('sha1').update(compiled(path)).digest('hex'),
    process: (_, path) => ({ code: compiled(path) }),
  };
};
