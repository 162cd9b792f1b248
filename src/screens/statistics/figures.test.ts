import { padHours } from './figures';

describe('padHours', () => {
  it('adds empty hours on both sides of a short day', () => {
    expect(padHours([{ hour: 12, joinCount: 4 }], 3)).toEqual([
      { hour: 11, joinCount: 0 },
      { hour: 12, joinCount: 4 },
      { hour: 13, joinCount: 0 },
    ]);
  });

  it('wraps around midnight', () => {
    const hours = padHours([{ hour: 0, joinCount: 1 }], 3);

    expect(hours.map(({ hour }) => hour)).toEqual([23, 0, 1]);
  });

  it('keeps every hour of a longer day', () => {
    const hours = [8, 9, 10].map((hour) => ({ hour, joinCount: 1 }));

    expect(padHours(hours, 2).map(({ hour }) => hour)).toEqual([8, 9, 10]);
  });
});
