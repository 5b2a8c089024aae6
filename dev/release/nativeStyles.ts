import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {cssToReactNativeRuntime} from 'react-native-css-interop/css-to-rn';

/** Compiles the classes in use as Metro does, and fails on any unsupported one. */
export function checkNativeStyles() {
  for (const platform of ['android', 'ios']) {
    const css = execFileSync(
      'tailwindcss',
      ['--input=global.css', '--no-autoprefixer'],
      {
        env: {...process.env, NATIVEWIND_OS: platform},
        stdio: 'pipe',
      },
    );
    const {rules = {}} = cssToReactNativeRuntime(css, {
      inlineRem: 16,
      ignorePropertyWarningRegex: ['^--tw-'],
    });
    const warnings = Object.entries(rules).flatMap(([className, rule]) =>
      rule.warnings?.length
        ? `${className}: ${JSON.stringify(rule.warnings)}`
        : [],
    );
    assert(
      warnings.length === 0,
      `Unsupported on ${platform}:\n${warnings.join('\n')}`,
    );
    console.log(
      `Native styles (${platform}): ${Object.keys(rules).length} classes.`,
    );
  }
}
