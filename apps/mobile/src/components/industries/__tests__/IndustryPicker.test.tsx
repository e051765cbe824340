import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import { pressButton, pressControl } from '@genba/dev/testing/controls';
import { createServer } from '@genba/dev/testing/createDevice';
import { advanceTimers, renderApp } from '@genba/dev/testing/renderApp';
import { renderRoute } from '@genba/dev/testing/renderRoute';
import { fireEvent, screen } from '@testing-library/react-native';

function renderFirstPicker() {
  return renderApp({ server: createServer({ settings: { selectedIndustryIds: [] } }) });
}

async function searchIndustries(query) {
  fireEvent.changeText(screen.getByLabelText('Search industries'), query);
  await advanceTimers(100);
}

test('it cannot be confirmed without an industry', async () => {
  await renderFirstPicker();
  expect(screen.getByRole('button', { name: 'Choose an industry' })).toBeDisabled();
});

test('a search in hiragana leaves only the matching industry', async () => {
  await renderFirstPicker();
  await searchIndustries('ほてる');
  expect(screen.getByRole('checkbox')).toHaveTextContent(/Hotels/);
});

test('an industry that a search hides stays selected', async () => {
  const { server } = await renderFirstPicker();
  await pressControl('checkbox', /Hotels/);
  await searchIndustries('no such industry');
  await pressButton('Start with 1 industry');
  expect(server.settings.selectedIndustryIds).toEqual([hotels.industryId]);
});

test('reopened, it has the learner’s industries selected', async () => {
  await renderRoute('IndustryPicker');
  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Hotels/);
});
