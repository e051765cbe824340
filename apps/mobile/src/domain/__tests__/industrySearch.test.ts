import industriesFixture from '@genba/dev/fixtureApi/fixtures/industries.json';

import { searchIndustryGroups } from '../industrySearch';

const { industries } = industriesFixture;
const groups = industries
  .filter((row) => row.parentId === null)
  .map((group) => ({ group, industries: industries.filter((row) => row.parentId === group.id) }));

function findNames(query) {
  return searchIndustryGroups(groups, query).flatMap((group) => group.industries.map((industry) => industry.nameEn));
}

test.each(['ホテル', 'ほてる', 'ﾎﾃﾙ', 'hotel', ' HOTELS ', 'ｈｏｔｅｌ', '宿泊'])('"%s" finds Hotels', (query) => {
  expect(findNames(query)).toEqual(['Hotels']);
});

test.each(['銀行', 'ぎんこう', 'ギンコウ'])('"%s" finds Banking', (query) => {
  expect(findNames(query)).toEqual(['Banking']);
});

test('a Latin query does not match inside a word', () => {
  expect(findNames('it')).toEqual(['IT']);
});

test("a group's name finds its industries", () => {
  expect(findNames('サービス').sort()).toEqual(['Dining', 'Hotels']);
});
