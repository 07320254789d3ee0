import { fireEvent, screen } from '@testing-library/react-native';
import { answerRequests, renderInApp } from '@/testing/render';
import { CampusField } from './campus-field';

const NUST = { institution: 'Namibia University of Science and Technology', institutionShort: 'NUST' };
const CAMPUSES = [
  { ...NUST, id: 'nust-main', name: 'Main Campus', town: 'Windhoek' },
  { ...NUST, id: 'nust-luderitz', name: 'Lüderitz Campus', town: 'Lüderitz' },
];

test.each([
  ['luderitz', 'nust-luderitz'],
  [' science WINDHOEK', 'nust-main'],
])('before there is a profile, "%s" finds %s', async (typed, id) => {
  answerRequests({ 'GET /campuses': { items: CAMPUSES, nextCursor: null } });
  const onChange = jest.fn();
  renderInApp(<CampusField value="nust-main" onChange={onChange} />, null);

  fireEvent.press(await screen.findByLabelText('Campus: NUST · Main Campus', {}, { timeout: 15_000 }));
  fireEvent.changeText(screen.getByLabelText('Search campuses'), typed);
  fireEvent(screen.getByLabelText('Search campuses'), 'submitEditing');
  expect(onChange).toHaveBeenCalledWith(id);
  expect(screen.queryByLabelText('Search campuses')).toBeNull();
});
