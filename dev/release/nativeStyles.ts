import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {cssToReactNativeRuntime} from 'react-native-css-interop/css-to-rn';

export const compileCss = (platform: string) =>
  execFileSync('tailwindcss', ['--input=global.css', '--no-autoprefixer'], {
    env: {...process.env, NATIVEWIND_OS: platform},
    stdio: 'pipe',
    encoding: 'utf8',
  });

/** Compiles the classes in use as Metro does, and fails on any unsupported one. */
export function checkNativeStyles() {
  for (const platform of ['android', 'ios']) {
    const {rules = {}} = cssToReactNativeRuntime(compileCss(platform), {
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
