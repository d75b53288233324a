import {getRevealOffset} from '../keyboard/getRevealOffset';

it('keeps the offset for a field that is in view', () => {
  expect(getRevealOffset({top: 200, height: 48}, {offset: 100, height: 300})).toBe(100);
});

it('scrolls down until the end of the field is in view', () => {
  expect(getRevealOffset({top: 500, height: 80}, {offset: 0, height: 300})).toBe(288);
});

it('scrolls up until the label is in view', () => {
  expect(getRevealOffset({top: 200, height: 48}, {offset: 400, height: 300})).toBe(156);
});

it('shows the top of a field that is taller than the viewport', () => {
  expect(getRevealOffset({top: 500, height: 400}, {offset: 0, height: 300})).toBe(492);
});

it('never scrolls before the start of the content', () => {
  expect(getRevealOffset({top: 8, height: 48}, {offset: 50, height: 300})).toBe(0);
});
