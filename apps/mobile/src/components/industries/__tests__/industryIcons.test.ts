import sharedCases from '../../../../../../test-cases/industry-icons.json';
import { getIndustryIcon } from '../industryIcons';

test('every icon that editors can choose has its own glyph', () => {
  expect(new Set(sharedCases.iconNames.map(getIndustryIcon)).size).toBe(sharedCases.iconNames.length);
});

test('an unknown name gets the briefcase', () => {
  expect(getIndustryIcon('added-in-a-later-release')).toBe(getIndustryIcon('briefcase-business'));
});
