import { addDays } from '@consumer-safety/core/values/day';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { writtenDay } from './written-day.ts';

test('every spelling of a day is read as that day, or refused if it could be another', () => {
  fc.assert(
    fc.property(fc.integer({ min: 36_526, max: 47_000 }), (count) => {
      const day = addDays('1899-12-30', count);
      const [year, month, date] = day.split('-').map(Number);
      const spellings = [
        String(count),
        `${year}. ${month}. ${date}.`,
        `${year}년 ${month}월 ${date}일`,
        Number(day.replaceAll('-', '')).toLocaleString('en-US'),
        `${day.replaceAll('-', '')}.0`,
        `${day.replaceAll('-', '')}0930`,
        `${day.replaceAll('-', '')} 09:30`,
        `토, ${day.slice(8)} ${month}월 ${year} 09:30:00 KST`,
        new Date(`${day}T12:00`).toDateString().replace(/(?= \d{4})/, ' 09:30:00 KST'),
        new Date(day).toUTCString(),
        new Date(day).toLocaleDateString('en-US', { dateStyle: 'long', timeZone: 'UTC' }),
      ];
      for (const text of spellings) expect(writtenDay('day', text), text).toBe(day);
      for (const text of [`${month}/${date}/${year}`, `${date}.${month}.${year}`]) {
        if (date > 12 || date === month) expect(writtenDay('day', text)).toBe(day);
        else expect(() => writtenDay('day', text)).toThrow(/order/);
      }
    }),
    { seed: 1 },
  );
});
