import { screen } from '@testing-library/react-native';

import { createRange } from '@/lib/arrays';
import { buildClass } from '@/testing/classFixtures';
import { respondTo } from '@/testing/fakeApi';
import { buildMe } from '@/testing/fixtures';
import { pressControl, renderApp } from '@/testing/renderApp';

function buildBooking(index) {
  return {
    attendee: { id: `member-${index}`, displayName: `Member ${index}`, parentName: null },
    reservationId: `reservation-${index}`,
    attendanceStatus: null,
  };
}

test('a class of 200 mounts only the attendees near the screen', async () => {
  const booked = createRange(200).map(buildBooking);
  respondTo('GET /classes', { items: [buildClass()] });
  respondTo('GET /class-rosters', {
    items: [{ classSession: buildClass(), booked, walkIns: [], waitlist: [] }],
  });
  await renderApp({ me: buildMe({ id: 'camille', role: 'coach', activeView: 'gym' }) });

  await pressControl('Day roster');

  expect((await screen.findAllByText(/^Member \d/)).length).toBeLessThan(30);
});
