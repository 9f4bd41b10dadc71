import { readdirSync, readFileSync } from 'node:fs';

import glyphMap from '../../node_modules/@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

const ICON_NAME_PATTERN =
  /(?:\bicon(?:=|: | = )|<Icon\s+name=)["']([a-z-]+)["']/g;

test('every literal icon name in src/ is in the icon font', () => {
  const iconNames = readdirSync('src', { recursive: true })
    .filter(path => path.endsWith('.js'))
    .flatMap(path => [
      ...readFileSync(`src/${path}`, 'utf8').matchAll(ICON_NAME_PATTERN),
    ])
    .map(([, iconName]) => iconName);

  expect(iconNames).toContain('sofa-outline');
  expect(iconNames.filter(iconName => !(iconName in glyphMap))).toEqual([]);
});
