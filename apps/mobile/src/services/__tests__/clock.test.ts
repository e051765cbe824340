import { getCalendars } from 'expo-localization';

import { systemClock } from '../clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(() => [{ timeZone: 'Asia/Tokyo' }]) }));

// Hermes keeps reporting the offset of the launch, which is Tokyo's here.
beforeEach(() => jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-540));

test.each([
  ['Asia/Tokyo', '2027-01-10T03:00:45Z', 540],
  ['Pacific/Honolulu', '2027-01-01T03:00:45Z', -600],
  ['Asia/Kathmandu', '2027-01-10T03:00:45Z', 345],
  ['Europe/London', '2027-01-10T00:05:00Z', 0],
  ['Europe/London', '2027-07-10T12:00:00Z', 60],
])('in %s at %s the UTC offset is %i minutes', (timeZone, timestamp, expectedMinutes) => {
  getCalendars.mockReturnValue([{ timeZone }]);
  jest.setSystemTime(Date.parse(timestamp));
  expect(systemClock.getUtcOffsetMinutes()).toBe(expectedMinutes);
});

test('a time zone that Intl does not know keeps the offset of the launch', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Unknown/Zone' }]);
  expect(systemClock.getUtcOffsetMinutes()).toBe(540);
});
