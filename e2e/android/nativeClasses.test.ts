import { execFileSync } from 'node:child_process';

import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';

// Requires a hyphen, because Tailwind also takes words of the source such as `filter` for classes.
const CLASS_RULE = /^\.\S*-\S* \{[^}]*\}/gm;
const PROPERTY_NAME = /(?<=^ +)[a-z][a-z-]*(?=:)/gm;

/** Returns the CSS rule of each of the app's classes, from NativeWind's preset for `platform`. */
function compileClassRules(platform: 'android' | 'web'): string[] {
  const css = execFileSync(
    process.execPath,
    [
      require.resolve('tailwindcss/lib/cli'),
      '--input',
      'src/theme/global.css',
      '--no-autoprefixer',
    ],
    { env: { ...process.env, NATIVEWIND_OS: platform }, encoding: 'utf8', stdio: 'pipe' },
  );
  return css.match(CLASS_RULE) ?? [];
}

function listDeclaredProperties(rules: string[]): string[] {
  return rules
    .map((rule) => `${rule.split(' ')[0]} ${rule.match(PROPERTY_NAME)?.join(' ')}`)
    .sort();
}

const androidRules = compileClassRules('android');

it('sets the same properties with each class on Android as in the preview', () => {
  const properties = listDeclaredProperties(androidRules);

  expect(properties).toContain('.bg-accent background-color');
  expect(properties).toEqual(listDeclaredProperties(compileClassRules('web')));
});

it('uses no class with a property or a value that React Native ignores', () => {
  const { rules = {} } = cssToReactNativeRuntime(androidRules.join('\n'));

  expect(rules).toHaveProperty('bg-accent');
  expect(Object.entries(rules).filter(([, rule]) => rule.warnings?.length)).toEqual([]);
});
