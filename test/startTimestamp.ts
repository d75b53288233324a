/** Monday 11 January 2027, 09:00 in London. Test devices and servers start at this time. */
export const START_TIMESTAMP = Date.parse('2027-01-11T09:00:00Z');
